import { beforeEach, describe, expect, it } from 'vitest';
import {
  BASE_TIME,
  createDose,
  createPlan,
  createStep,
  createTest,
  createTub,
  createUpsert,
  EARLIER,
  FUTURE,
  LATER,
  LATEST,
  type createTubTree,
} from './support/records';
import { setUpTestApi } from './support/testApi';
import type { TestClient } from './support/TestClient';

const api = await setUpTestApi();
let client: TestClient;
let tree: ReturnType<typeof createTubTree>;

beforeEach(async () => {
  client = await api.registerUser();
  tree = await client.saveTubTree();
});

function editTest(fields: object) {
  return createUpsert('tests', { ...tree.tests, ...fields });
}

function editTub(fields: object, updatedAt: string) {
  return createUpsert('tubs', { ...tree.tubs, ...fields, updatedAt }, Object.keys(fields));
}

describe('last write wins', () => {
  it.each([
    ['applies a later write', LATER, 8],
    ['gives a tie to the later arrival', BASE_TIME, 8],
    ['acknowledges and ignores an earlier write', EARLIER, 7.4],
  ])('%s', async (_name, updatedAt, expectedPh) => {
    expect(await client.pushMutations(editTest({ ph: 8, updatedAt }))).toEqual([200]);

    expect(await client.pullRecord(tree.tests.id)).toMatchObject({ ph: expectedPh });
  });

  it('applies to settings', async () => {
    const settings = await client.pullRecord(client.userId);

    await client.pushMutations(
      createUpsert('settings', { ...settings, displayName: 'Newer', updatedAt: FUTURE }),
      createUpsert('settings', { ...settings, displayName: 'Older', updatedAt: EARLIER }),
    );

    expect(await client.pullRecord(client.userId)).toMatchObject({ displayName: 'Newer' });
  });

  it('clears a field that the new record omits', async () => {
    const { completedAt, ...unticked } = tree.completions;

    await client.pushMutations(createUpsert('completions', unticked));

    expect(await client.pullRecord(unticked.id)).toEqual(unticked);
  });

  it('applies several mutations of one record in order', async () => {
    await client.pushMutations(editTest({ ph: 8 }), editTest({ ph: 8.2 }));

    expect(await client.pullRecord(tree.tests.id)).toMatchObject({ ph: 8.2 });
  });

  it('keeps the ticks of two devices on different steps', async () => {
    const steps = [tree.steps, createStep(tree.plans, { order: 2 })];

    await Promise.all(
      steps.map((step) => client.pushMutations(createUpsert('steps', { ...step, done: true }))),
    );

    for (const { id } of steps) expect(await client.pullRecord(id)).toMatchObject({ done: true });
  });
});

describe('a wrong clock', () => {
  it('has its updatedAt clamped, so that a later edit can win', async () => {
    await client.pushMutations(editTest({ ph: 8, updatedAt: FUTURE }));

    await client.pushMutations(editTest({ ph: 6.5, updatedAt: '2998-01-01T00:00:00.000Z' }));

    expect(await client.pullRecord(tree.tests.id)).toMatchObject({ ph: 6.5 });
  });

  it('keeps its other future timestamps', async () => {
    const dose = createDose(tree.tubs, { addedAt: FUTURE });

    await client.pushMutations(createUpsert('doses', dose));

    expect(await client.pullRecord(dose.id)).toEqual(dose);
  });
});

describe('a replay', () => {
  it("is a no-op after another device's later write", async () => {
    const mutation = editTest({ ph: 8, updatedAt: FUTURE });
    await client.pushMutations(mutation);
    await client.pushMutations(editTest({ ph: 6.5, updatedAt: FUTURE }));

    expect(await client.pushMutations(mutation)).toEqual([200]);

    expect(await client.pullRecord(tree.tests.id)).toMatchObject({ ph: 6.5 });
  });

  it('takes one revision when sent concurrently', async () => {
    const { cursor } = await client.sync();
    const mutation = editTest({ ph: 8 });

    await Promise.all([1, 2, 3, 4].map(() => client.pushMutations(mutation, mutation)));

    expect((await client.sync()).cursor).toBe(cursor + 1);
  });

  it('of a rejected mutation is evaluated again', async () => {
    const tub = createTub();
    const mutation = createUpsert('tests', createTest(tub));
    expect(await client.pushMutations(mutation)).toEqual([404]);

    await client.pushMutations(createUpsert('tubs', tub), mutation);

    expect(await client.pullRecord(mutation.record.id)).toEqual(mutation.record);
  });
});

describe('a tub', () => {
  it('keeps a rename from one device and an earlier drain from another', async () => {
    await client.pushMutations(editTub({ name: 'Renamed' }, LATEST));
    await client.pushMutations(editTub({ fillDate: '2024-03-04' }, LATER));

    expect(await client.pullRecord(tree.tubs.id)).toEqual({
      ...tree.tubs,
      name: 'Renamed',
      fillDate: '2024-03-04',
      updatedAt: LATEST,
    });
  });

  it('keeps the later of two writes to one field', async () => {
    await client.pushMutations(editTub({ name: 'Later' }, LATEST));
    await client.pushMutations(editTub({ name: 'Earlier' }, LATER));

    expect(await client.pullRecord(tree.tubs.id)).toMatchObject({ name: 'Later' });
  });

  it('clears a listed field that the record omits', async () => {
    await client.pushMutations(editTub({ seats: 4 }, LATER));
    await client.pushMutations(editTub({ seats: undefined }, LATEST));

    expect(await client.pullRecord(tree.tubs.id)).not.toHaveProperty('seats');
  });

  it('is inserted whole when unknown', async () => {
    const tub = createTub({ seats: 4 });

    await client.pushMutations(createUpsert('tubs', tub, ['name']));

    expect(await client.pullRecord(tub.id)).toEqual(tub);
  });

  it('is rejected beyond 50, also under concurrency', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 52 }, () => client.pushMutations(createUpsert('tubs', createTub()))),
    );

    expect(statuses.flat().sort()).toEqual([...Array(49).fill(200), 409, 409, 409]);
  });
});

describe('a child', () => {
  it('is rejected when its parent is in another tub', async () => {
    const { tubs: otherTub } = await client.saveTubTree();

    const { results } = await client.sync([
      createUpsert('steps', createStep(tree.plans, { tubId: otherTub.id })),
    ]);

    expect(results).toMatchObject([{ status: 404, error: { field: 'planId' } }]);
  });

  it('cannot move to another parent in its tub', async () => {
    const otherPlan = createPlan(tree.tests);
    await client.pushMutations(createUpsert('plans', otherPlan));

    const { results } = await client.sync([
      createUpsert('steps', { ...tree.steps, planId: otherPlan.id }),
    ]);

    expect(results).toMatchObject([
      { status: 409, error: { code: 'parent_mismatch', field: 'planId' } },
    ]);
  });

  it('cannot move to another tub', async () => {
    const { tubs: otherTub } = await client.saveTubTree();

    const { results } = await client.sync([editTest({ tubId: otherTub.id })]);

    expect(results).toMatchObject([
      { status: 409, error: { code: 'parent_mismatch', field: 'tubId' } },
    ]);
  });
});
