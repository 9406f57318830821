import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCompletion,
  createDose,
  createPlan,
  createStep,
  createTest,
  createTub,
  createUpsert,
  EARLIER,
  LATER,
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

function createPlanWithSteps() {
  const plan = createPlan(tree.tests);
  return { ...plan, steps: [createStep(plan), createStep(plan, { order: 2 })] };
}

describe.each([
  { path: '/tubs', createRecord: () => createTub(), edit: { name: 'Renamed' } },
  { path: '/tests', createRecord: () => createTest(tree.tubs), edit: { ph: 8 } },
  { path: '/plans', createRecord: createPlanWithSteps, edit: { status: 'completed' } },
  {
    path: '/completions',
    createRecord: () => createCompletion(tree.tubs),
    edit: { completedAt: LATER },
  },
  { path: '/doses', createRecord: () => createDose(tree.tubs), edit: { withdrawnAt: LATER } },
])('$path', ({ path, createRecord, edit }) => {
  async function postRecord() {
    const record = createRecord();
    await client.sendRequest('post', path, record).expect(201, record);
    return { record, recordPath: `${path}/${record.id}` };
  }

  it('reads a created record', async () => {
    const { record, recordPath } = await postRecord();

    await client.sendRequest('get', recordPath).expect(200, record);
  });

  it('replaces a record', async () => {
    const { record, recordPath } = await postRecord();
    const edited = { ...record, ...edit, updatedAt: LATER };

    await client.sendRequest('put', recordPath, edited).expect(200, edited);
  });

  it('answers an outdated write with the stored record', async () => {
    const { record, recordPath } = await postRecord();

    await client
      .sendRequest('put', recordPath, { ...record, ...edit, updatedAt: EARLIER })
      .expect(200, record);
  });

  it('delivers a deletion through sync', async () => {
    const { record, recordPath } = await postRecord();

    await client.sendRequest('delete', recordPath).expect(204);

    expect(await client.pullTombstones()).toContainEqual(
      expect.objectContaining({ id: record.id }),
    );
  });

  it('does not recreate a deleted record', async () => {
    const { record, recordPath } = await postRecord();
    await client.sendRequest('delete', recordPath);

    await client.sendRequest('post', path, record).expect(410);
  });

  it('pages through records with equal sort values', async () => {
    for (let count = 0; count < 3; count += 1) await postRecord();
    const { body: singlePage } = await client.sendRequest('get', path);

    const { body: first } = await client.sendRequest('get', path).query({ limit: 2 });
    const { body: second } = await client
      .sendRequest('get', path)
      .query({ limit: 2, cursor: first.nextCursor });

    expect(singlePage.items).toHaveLength(4);
    expect([...first.items, ...second.items]).toEqual(singlePage.items);
    expect(second).not.toHaveProperty('nextCursor');
  });
});

it('lists the tests of all tubs newest first', async () => {
  const otherTub = createTub();
  const [newest, oldest] = [LATER, EARLIER].map((testedAt) => createTest(otherTub, { testedAt }));
  await client.pushMutations(
    createUpsert('tubs', otherTub),
    createUpsert('tests', oldest!),
    createUpsert('tests', newest!),
  );

  await client.sendRequest('get', '/tests').expect(200, { items: [newest, tree.tests, oldest] });
});

it('filters a list by tubId', async () => {
  await client.saveTubTree();

  await client
    .sendRequest('get', `/tests?tubId=${tree.tubs.id}`)
    .expect(200, { items: [tree.tests] });
});

it('stores nothing of a plan when one step is rejected', async () => {
  const plan = createPlan(tree.tests);

  await client
    .sendRequest('post', '/plans', {
      ...plan,
      steps: [createStep(plan, { tubId: crypto.randomUUID() })],
    })
    .expect(404);

  await client.sendRequest('get', `/plans/${plan.id}`).expect(404);
});

it('rejects a step of a different plan', async () => {
  const response = await client.sendRequest('post', '/plans', {
    ...createPlan(tree.tests),
    steps: [tree.steps],
  });

  expect(response).toMatchObject({ status: 400, body: { error: { field: 'steps' } } });
});

it('rejects a body whose id differs from the path', async () => {
  const response = await client.sendRequest('put', `/tubs/${tree.tubs.id}`, createTub());

  expect(response).toMatchObject({ status: 400, body: { error: { field: 'id' } } });
});
