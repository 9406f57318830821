import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  createDeletion,
  createTreeUpserts,
  createTub,
  createUpsert,
  FUTURE,
} from './support/records';
import { setUpTestApi } from './support/testApi';
import { TestClient } from './support/TestClient';

const api = await setUpTestApi();
const owner = await api.registerUser();
const tree = await owner.saveTubTree();
const ownerChanges = await owner.pullChanges();
let other: TestClient;

beforeEach(async () => {
  other = await api.registerUser();
});

afterEach(async () => {
  expect(await owner.pullChanges(), "the owner's records").toEqual(ownerChanges);
});

function createBody(entity: keyof typeof tree, fields = {}) {
  return { ...tree[entity], steps: [], updatedAt: FUTURE, ...fields };
}

describe.each(['tubs', 'tests', 'plans', 'completions', 'doses'] as const)(
  "another user's record in /%s",
  (entity) => {
    const path = `/${entity}/${tree[entity].id}`;

    it('cannot be read', async () => {
      await other.sendRequest('get', path).expect(404);
    });

    it('cannot be replaced', async () => {
      await other.sendRequest('put', path, createBody(entity)).expect(404);
    });

    it('cannot be deleted', async () => {
      await other.sendRequest('delete', path).expect(404);
    });

    it('is not listed', async () => {
      await other.sendRequest('get', `/${entity}?tubId=${tree.tubs.id}`).expect(200, { items: [] });
    });
  },
);

it.each(['tests', 'plans', 'completions', 'doses'] as const)(
  "POST /%s cannot attach to another user's parent",
  async (entity) => {
    await other
      .sendRequest('post', `/${entity}`, createBody(entity, { id: crypto.randomUUID() }))
      .expect(404);
  },
);

describe("a record with the id of another user's record", () => {
  it.each(['tests', 'plans', 'completions', 'doses'])('lists none of their %s', async (entity) => {
    await other.pushMutations(createUpsert('tubs', tree.tubs));

    await other.sendRequest('get', `/${entity}`).expect(200, { items: [] });
  });

  it('includes none of their steps', async () => {
    await other.pushMutations(
      createUpsert('tubs', tree.tubs),
      createUpsert('tests', tree.tests),
      createUpsert('plans', tree.plans),
    );

    const { body } = await other.sendRequest('get', `/plans/${tree.plans.id}`);

    expect(body.steps).toEqual([]);
  });
});

it('gives each of several concurrent requests its own session', async () => {
  const unknown = new TestClient(api.url, { ...owner.session, token: 'unknown-token' });
  const callers = Array.from({ length: 10 }, () => [unknown, other, owner]).flat();

  const responses = await Promise.all(
    callers.map((caller) => caller.sendRequest('get', `/tubs/${tree.tubs.id}`)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(10).fill([401, 404, 200]).flat());
});

describe('/sync', () => {
  it("pulls only the caller's records", async () => {
    expect(await other.pullRecords()).toMatchObject([{ id: other.userId }]);
  });

  it("refuses another user's userId", async () => {
    const response = await other.sendRequest('post', '/sync', {
      userId: owner.userId,
      cursor: 0,
      mutations: [],
    });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'user_mismatch' } } });
  });

  it.each(['tests', 'plans', 'steps', 'completions', 'doses'] as const)(
    "cannot attach %s to another user's parent",
    async (entity) => {
      expect(await other.pushMutations(createUpsert(entity, createBody(entity)))).toEqual([404]);
    },
  );

  it("cannot write another user's settings", async () => {
    const settings = { ...(await owner.pullRecord(owner.userId)), updatedAt: FUTURE };

    expect(await other.pushMutations(createUpsert('settings', settings))).toEqual([404]);
  });

  it("keeps records with another user's ids separate", async () => {
    const renamedTub = { ...tree.tubs, name: 'Same id' };

    await other.pushMutations(...createTreeUpserts({ ...tree, tubs: renamedTub }));

    expect(await other.pullRecord(renamedTub.id)).toEqual(renamedTub);
  });

  it('applies a mutation whose mutationId another user has sent', async () => {
    const mutation = createUpsert('tubs', createTub());
    await (await api.registerUser()).pushMutations(mutation);

    await other.pushMutations(mutation);

    expect(await other.pullRecord(mutation.record.id)).toEqual(mutation.record);
  });

  it('accepts an id that another user has deleted', async () => {
    const tub = createTub();
    await (await api.registerUser()).pushMutations(createDeletion('tubs', tub));

    expect(await other.pushMutations(createUpsert('tubs', tub))).toEqual([200]);
  });

  it("treats the deletion of another user's tub as that of an unknown id", async () => {
    await other.pushMutations(createDeletion('tubs', tree.tubs));

    expect(await other.pullTombstones()).toHaveLength(1);
  });
});
