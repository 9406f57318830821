import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTest, createTub, createUpsert } from './support/records';
import { setUpTestApi } from './support/testApi';

const PROPERTY_OPTIONS = { seed: 20_240_304, numRuns: 150 };

const api = await setUpTestApi();
const client = await api.registerUser();
const tree = await client.saveTubTree();

describe('a mutation', () => {
  it.each([
    ['tubs', 'name', '   '],
    ['tubs', 'name', 'a\0b'],
    ['tubs', 'name', '\ud83d'],
    ['tubs', 'name', 'x'.repeat(41)],
    ['tubs', 'volumeLitres', 100],
    ['tubs', 'fillDate', '0000-01-01'],
    ['tubs', 'fillDate', '2023-02-29'],
    ['tubs', 'seats', null],
    ['tests', 'id', 'not-a-uuid'],
    ['tests', 'testedAt', '0000-01-01T00:00:00.000Z'],
    ['tests', 'updatedAt', 'yesterday'],
    ['tests', 'ph', 9.1],
    ['tests', 'ph', 7.25],
    ['tests', 'ph', undefined],
    ['completions', 'weekStart', '2024-03-05'],
    ['doses', 'amount', 0],
  ] as const)('with %s.%s = %j fails alone and names the field', async (entity, field, value) => {
    const { results } = await client.sync([
      createUpsert(entity, { ...tree[entity], [field]: value }),
      createUpsert('tests', createTest(tree.tubs)),
    ]);

    expect(results).toMatchObject([
      { status: 400, error: { code: 'validation_failed', field: `record.${field}` } },
      { status: 200 },
    ]);
  });

  it.each([
    ['totalChlorine', { freeChlorine: 4, totalChlorine: 3 }],
    ['notes', { notes: 'x'.repeat(2001) }],
  ])('with an invalid %s is rejected', async (field, fields) => {
    const { results } = await client.sync([createUpsert('tests', createTest(tree.tubs, fields))]);

    expect(results).toMatchObject([{ status: 400, error: { field: `record.${field}` } }]);
  });

  it('with more changedFields than a tub has fields is rejected', async () => {
    const { results } = await client.sync([
      createUpsert('tubs', tree.tubs, Array(100).fill('name')),
    ]);

    expect(results).toMatchObject([{ status: 400, error: { field: 'changedFields' } }]);
  });

  it('with any JSON value in any field never fails the request', async () => {
    const targets = Object.entries(tree).flatMap(([entity, record]) =>
      Object.keys(record).map((field) => ({ entity, record, field })),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...targets),
      fc.jsonValue({ stringUnit: 'binary' }),
      async ({ entity, record, field }, value) => {
        const [status] = await client.pushMutations({
          ...createUpsert('tubs', { ...record, [field]: value }),
          entity,
        });
        expect([200, 400]).toContain(status);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a request', () => {
  const envelope = { userId: client.userId, cursor: 0, mutations: [] };
  const tooManyMutations = Array.from({ length: 201 }, () => createUpsert('tubs', tree.tubs));

  it.each([
    ['malformed JSON', '{"userId":', 400, 'body'],
    ['an array', '[]', 400, 'body'],
    ['over 1 MB', { ...envelope, padding: 'x'.repeat(2 ** 20) }, 413, 'body'],
    ['a negative cursor', { ...envelope, cursor: -1 }, 400, 'cursor'],
    ['201 mutations', { ...envelope, mutations: tooManyMutations }, 400, 'mutations'],
    ['a mutation without an id', { ...envelope, mutations: [{}] }, 400, 'mutations.0.mutationId'],
  ])('with %s is refused', async (_name, body, status, field) => {
    const response = await client.sendRequest('post', '/sync', body);

    expect(response).toMatchObject({ status, body: { error: { field } } });
  });

  it.each([
    ['/tubs/not-a-uuid', 'id'],
    ['/tubs/%E0%A4%A', 'path'],
    ['/tests?limit=201', 'limit'],
    ['/tests?tubId=1&tubId=2', 'tubId'],
    ['/tests?cursor=unknown', 'cursor'],
  ])('for %s is refused', async (path, field) => {
    const response = await client.sendRequest('get', path);

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
  });
});

describe('accepted values', () => {
  it.each([
    '🛁'.repeat(40),
    `Bob's "tub" \\ <b> $1 {a,b}`,
    "'); DROP TABLE tubs; --",
    ' two\nlines\t\\u0000 ',
  ])('return %j unchanged', async (text) => {
    const tub = createTub({ name: text });
    const test = createTest(tub, { notes: text });

    await client.pushMutations(createUpsert('tubs', tub), createUpsert('tests', test));

    expect(await client.pullRecords()).toEqual(expect.arrayContaining([tub, test]));
  });

  it('return any note and one-decimal reading unchanged', async () => {
    const noteArbitrary = fc
      .string({ unit: 'binary' })
      .map((text) => `x${text.replaceAll('\0', '')}`);
    const property = fc.asyncProperty(noteArbitrary, fc.nat(10_000), async (notes, tenths) => {
      const test = createTest(tree.tubs, { notes, totalAlkalinity: tenths / 10 });
      await client.sendRequest('post', '/tests', test).expect(201, test);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('return timestamps in the format of toISOString', async () => {
    const test = createTest(tree.tubs, { testedAt: '2024-03-04T10:00:00Z' });

    const { body } = await client.sendRequest('post', '/tests', test);

    expect(body.testedAt).toBe('2024-03-04T10:00:00.000Z');
  });
});
