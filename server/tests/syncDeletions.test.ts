import { beforeEach, expect, it } from 'vitest';
import {
  createDeletion,
  createPlan,
  createStep,
  createTest,
  createTreeUpserts,
  createTub,
  createTubTree,
  createUpsert,
  FUTURE,
} from './support/records';
import { setUpTestApi } from './support/testApi';
import type { TestClient } from './support/TestClient';

const api = await setUpTestApi();
let client: TestClient;

beforeEach(async () => {
  client = await api.registerUser();
});

it('gives a deleted tub and each descendant a tombstone that names the tub', async () => {
  const tree = await client.saveTubTree();

  await client.pushMutations(createDeletion('tubs', tree.tubs));

  const expected = Object.entries(tree).map(([entity, { id }]) => ({
    operation: 'delete',
    entity,
    id,
    tubId: tree.tubs.id,
  }));
  expect(new Set(await client.pullTombstones())).toEqual(new Set(expected));
});

it('removes the content of a deleted tub and its descendants', async () => {
  const { tubs } = await client.saveTubTree();

  await client.pushMutations(createDeletion('tubs', tubs));

  expect(await client.pullRecords()).toMatchObject([{ id: client.userId }]);
});

it('deletes the plan and steps of a test, and keeps doses', async () => {
  const { tubs, tests, completions, doses } = await client.saveTubTree();

  await client.pushMutations(createDeletion('tests', tests));

  expect((await client.pullRecords()).slice(1)).toEqual([tubs, completions, doses]);
});

it('cascades to children created earlier in the same batch', async () => {
  const tree = createTubTree();

  await client.pushMutations(...createTreeUpserts(tree), createDeletion('tubs', tree.tubs));

  expect(await client.pullTombstones()).toHaveLength(6);
  expect(await client.pullRecords()).toHaveLength(1);
});

it('answers 410 to a later edit of a deleted record', async () => {
  const { tests } = await client.saveTubTree();
  await client.pushMutations(createDeletion('tests', tests));

  expect(
    await client.pushMutations(createUpsert('tests', { ...tests, updatedAt: FUTURE })),
  ).toEqual([410]);
});

it('answers 410 to new children of a deleted tub', async () => {
  const { tubs } = await client.saveTubTree();
  await client.pushMutations(createDeletion('tubs', tubs));

  expect(await client.pushMutations(createUpsert('tests', createTest(tubs)))).toEqual([410]);
});

it('answers 410 to the steps of a new plan for a deleted test', async () => {
  const { tests } = await client.saveTubTree();
  const plan = createPlan(tests);
  await client.pushMutations(createDeletion('tests', tests));
  await client.pushMutations(createUpsert('plans', plan));

  expect(await client.pushMutations(createUpsert('steps', createStep(plan)))).toEqual([410]);
});

it('prevents the insertion of an id that was deleted while unknown', async () => {
  const tub = createTub();
  await client.pushMutations(createDeletion('tubs', tub));

  expect(await client.pushMutations(createUpsert('tubs', tub))).toEqual([410]);
});

it('acknowledges a deletion that another device has already made', async () => {
  const { tubs, tests } = await client.saveTubTree();
  await client.pushMutations(createDeletion('tubs', tubs));

  expect(await client.pushMutations(createDeletion('tests', tests))).toEqual([200]);
});

it('leaves no child alive when writes race with the deletion', async () => {
  const { tubs } = await client.saveTubTree();
  const mutations: object[] = Array.from({ length: 20 }, () =>
    createUpsert('tests', createTest(tubs)),
  );

  await Promise.all(
    mutations
      .toSpliced(10, 0, createDeletion('tubs', tubs))
      .map((mutation) => client.pushMutations(mutation)),
  );

  expect(await client.pullRecords()).toHaveLength(1);
  expect(await client.pullTombstones()).toHaveLength(6 + mutations.length);
});
