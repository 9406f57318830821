import { beforeEach, expect, it } from 'vitest';
import { REVISIONS_PER_PULL } from '../src/features/sync/pullChanges';
import { MAX_MUTATION_COUNT } from '../src/features/sync/schemas';
import {
  createDeletion,
  createTest,
  createTreeUpserts,
  createTubTree,
  createUpsert,
  FUTURE,
} from './support/records';
import { setUpTestApi } from './support/testApi';
import { TestClient } from './support/TestClient';

const api = await setUpTestApi();
let client: TestClient;

beforeEach(async () => {
  client = await api.registerUser();
});

it("returns the caller's own writes unchanged", async () => {
  const { cursor } = await client.sync();
  const mutations = createTreeUpserts(createTubTree());

  const { changes } = await client.sync(mutations, cursor);

  expect(changes).toEqual(mutations.map(({ mutationId, ...change }) => change));
});

it('returns the same changes to the writer and to another device', async () => {
  const { tubs, tests, doses } = await client.saveTubTree();
  const { cursor } = await client.sync();

  const written = await client.sync(
    [
      createUpsert('doses', { ...doses, amount: 5 }),
      createUpsert('tubs', { ...tubs, name: 'Renamed', seats: 4, updatedAt: FUTURE }, ['name']),
      createDeletion('tests', tests),
      createUpsert('doses', { ...doses, amount: 7.5, unknownField: true }),
    ],
    cursor,
  );

  const pulled = await client.sync([], cursor);
  expect(written).toMatchObject({ cursor: pulled.cursor, hasMore: false });
  expect(written.changes).toEqual(pulled.changes);
});

it("returns another device's write before the caller's own", async () => {
  const { tubs } = await client.saveTubTree();
  const { cursor } = await client.sync();
  const [otherTest, ownTest] = [createTest(tubs), createTest(tubs)];
  await client.pushMutations(createUpsert('tests', otherTest));

  const { changes } = await client.sync([createUpsert('tests', ownTest)], cursor);

  expect(changes).toMatchObject([{ record: otherTest }, { record: ownTest }]);
});

it('compresses a large response', async () => {
  await client.saveTubTree();

  await client
    .sendRequest('post', '/sync', { userId: client.userId, cursor: 0, mutations: [] })
    .expect('Content-Encoding', 'gzip');
});

it('returns nothing at the current cursor', async () => {
  await client.saveTubTree();
  const { cursor } = await client.sync();

  expect(await client.sync([], cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
});

/** Saves a tub with one test more than a page holds. `cursor` precedes the tests. */
async function saveLongHistory() {
  const { tubs } = await client.saveTubTree();
  const { cursor } = await client.sync();
  const mutations = Array.from({ length: REVISIONS_PER_PULL + 1 }, () =>
    createUpsert('tests', createTest(tubs)),
  );
  for (let start = 0; start < mutations.length; start += MAX_MUTATION_COUNT) {
    await client.sync(mutations.slice(start, start + MAX_MUTATION_COUNT), cursor + start);
  }
  return { tubs, mutations, cursor };
}

it('pages a long history without a gap or a duplicate', async () => {
  const { mutations, cursor } = await saveLongHistory();

  const firstPage = await client.sync([], cursor);
  const secondPage = await client.sync([], firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.changes, ...secondPage.changes]).toMatchObject(
    mutations.map(({ record }) => ({ record })),
  );
});

it("pages the tombstones of the caller's own deletion", async () => {
  const { tubs, mutations, cursor } = await saveLongHistory();

  const { changes } = await client.sync([createDeletion('tubs', tubs)], cursor + mutations.length);

  expect(changes).toHaveLength(REVISIONS_PER_PULL);
});

it('starts over when the cursor is ahead of the server', async () => {
  await client.saveTubTree();

  expect(await client.pullChanges(1_000_000)).toEqual(await client.pullChanges());
});

it('skips no row while two instances write concurrently', async () => {
  const { tubs } = await client.saveTubTree();
  const secondClient = new TestClient((await api.startInstance()).url, client.session);
  const tests = Array.from({ length: 60 }, () => createTest(tubs));
  let { cursor } = await client.sync();
  let isWriting = true;
  const writes = Promise.all(
    tests.map((test, index) =>
      (index % 2 ? client : secondClient).pushMutations(createUpsert('tests', test)),
    ),
  ).finally(() => (isWriting = false));

  const changes = [];
  while (isWriting) {
    const page = await client.sync([], cursor);
    changes.push(...page.changes);
    cursor = page.cursor;
  }
  await writes;
  changes.push(...(await client.pullChanges(cursor)));

  expect(new Set(changes.map((change) => 'record' in change && change.record.id))).toEqual(
    new Set(tests.map(({ id }) => id)),
  );
});
