import { expect, it } from 'vitest';
import { computeSha256 } from '../src/features/auth/hashing';
import { createDeletion } from './support/records';
import { setUpTestApi } from './support/testApi';

const api = await setUpTestApi();

async function listTablesContaining(texts: string[]) {
  const tables = await api.database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const queries = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name FROM ${tablename} stored WHERE stored::text ~ $1`,
  );
  const rows = await api.database.query(queries.join(' UNION '), [texts.join('|')]);
  return rows.map(({ name }) => name);
}

it('leaves no row for a deleted user in any table', async () => {
  const client = await api.registerUser();
  await client.saveTubTree();
  await client.pushMutations(createDeletion('tubs', (await client.saveTubTree()).tubs));
  await api.requestResetCode(client.email);
  const identifiers = [client.userId, client.email, computeSha256(client.email)];
  expect(await listTablesContaining(identifiers)).toHaveLength(13);

  await client.sendRequest('delete', '/account').expect(204);

  expect(await listTablesContaining(identifiers)).toEqual([]);
});

it("keeps other users' records", async () => {
  const [client, other] = await Promise.all([api.registerUser(), api.registerUser()]);
  await other.saveTubTree();
  const expectedRecords = await other.pullRecords();

  await client.sendRequest('delete', '/account').expect(204);

  expect(await other.pullRecords()).toEqual(expectedRecords);
});

it('lets the email register again', async () => {
  const client = await api.registerUser();
  await client.sendRequest('delete', '/account').expect(204);

  const successor = await api.registerUser({ email: client.email });

  expect(successor.userId).not.toBe(client.userId);
});
