import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import axios, { type CreateAxiosDefaults } from 'axios';
import { createAxiosAdapter } from '../../dev/fake-api/createAxiosAdapter';
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { seedContent } from '../../dev/testing/seedContent';
import { API_URL, createUniqueEmail, DEFAULT_PASSWORD, readResetCode } from '../support';

/** Its clients resolve for every status, so that a test can assert on a refusal. */
function createTarget(config: CreateAxiosDefaults, getResetCode: (email: string) => unknown) {
  const client = axios.create({ ...config, validateStatus: () => true });

  async function registerUser() {
    const email = createUniqueEmail();
    const { status, data } = await client.post('/auth/register', {
      email,
      password: DEFAULT_PASSWORD,
    });
    expect(status).toBe(201);
    const session = client.create({ headers: { Authorization: `Bearer ${data.token}` } });

    /** Gives each edit a mutation id unless it has one, and returns the response body. */
    async function syncEdits(edits: object[], cursor = 0) {
      const mutations = edits.map((edit) => ({ mutationId: randomUUID(), ...edit }));
      return (await session.post('/sync', { userId: data.user.id, cursor, mutations })).data;
    }

    return { email, user: data.user, session, syncEdits };
  }

  return { client, registerUser, getResetCode };
}

/** Each contract test runs against both, so that the fake cannot drift from the server. */
export const CONTRACT_TARGETS = [
  {
    name: 'the real server',
    createTarget: () => createTarget({ baseURL: API_URL, proxy: false }, readResetCode),
  },
  {
    name: 'the fake API',
    createTarget() {
      const api = new FakeApi(seedContent);
      return createTarget(
        { adapter: createAxiosAdapter(api) },
        (email) => api.database.accountsByEmail.get(email)?.resetCode,
      );
    },
  },
];
