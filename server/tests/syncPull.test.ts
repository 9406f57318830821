import { beforeEach, expect, it } from 'vitest';
import { REVISIONS_PER_PULL } from '../src/features/sync/pullChanges';
import { MAX_MUTATION_COUNT } from '../src/features/sync/schemas';
import { createTest, createTreeUpserts, createTubTree, createUpsert } from './support/records';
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

it('returns nothing at the current cursor', async () => {
  await client.saveTubTree();
  const { cursor } = await client.sync();

  expect(await client.sync([], cursor)).toMatchObject({ changes: [], cursor, hasMore: false });
});

it('pages a long history without a gap or a duplicate', async () => {
  const { tubs } = await client.saveTubTree();
  const { cursor } = await client.sync();
  const mutations = Array.from({ length: REVISIONS_PER_PULL + 1 }, () =>
    createUpsert('tests', createTest(tubs)),
  );
  for (let start = 0; start < mutations.length; start += MAX_MUTATION_COUNT) {
    await client.sync(mutations.slice(start, start + MAX_MUTATION_COUNT), cursor + start);
  }

  const firstPage = await client.sync([], cursor);
  const secondPage = await client.sync([], firstPage.cursor);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.changes, ...secondPage.changes]).toMatchObject(
    mutations.map(({ record }) => ({ record })),
  );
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
