import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect } from 'vitest';
import type { Session } from '../../src/features/auth/schemas';
import { syncResponseSchema, type SyncResponse } from '../../src/features/sync/schemas';
import { createTreeUpserts, createTubTree } from './records';

export const PASSWORD = 'correct horse battery';

export type Method = 'get' | 'post' | 'put' | 'delete';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Calls the API as one signed-in user. */
export class TestClient {
  constructor(
    readonly baseUrl: string,
    readonly session: Session,
  ) {}

  static async register(baseUrl: string, fields = {}) {
    const { body } = await supertest(baseUrl)
      .post('/auth/register')
      .send({ email: createEmail(), password: PASSWORD, ...fields })
      .expect(201);
    return new TestClient(baseUrl, body);
  }

  get userId() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  sendRequest(method: Method, path: string, body?: object | string) {
    const request = supertest(this.baseUrl)[method](path);
    return request.auth(this.session.token, { type: 'bearer' }).type('json').send(body);
  }

  /** Also asserts that the response has exactly the documented shape. */
  async sync(mutations: object[] = [], cursor = 0): Promise<SyncResponse> {
    const { body } = await this.sendRequest('post', '/sync', {
      userId: this.userId,
      cursor,
      mutations,
    }).expect(200);
    expect(body).toEqual(syncResponseSchema.parse(body));
    return body;
  }

  /** Returns the status of each mutation. */
  async pushMutations(...mutations: object[]) {
    return (await this.sync(mutations)).results.map(({ status }) => status);
  }

  async saveTubTree() {
    const tree = createTubTree();
    expect(new Set(await this.pushMutations(...createTreeUpserts(tree)))).toEqual(new Set([200]));
    return tree;
  }

  async pullChanges(cursor = 0): Promise<SyncResponse['changes']> {
    const page = await this.sync([], cursor);
    return page.hasMore
      ? [...page.changes, ...(await this.pullChanges(page.cursor))]
      : page.changes;
  }

  async pullRecords() {
    return (await this.pullChanges()).flatMap((change) =>
      change.operation === 'upsert' ? [change.record] : [],
    );
  }

  async pullRecord(id: string) {
    return (await this.pullRecords()).find((record) => record.id === id);
  }

  async pullTombstones() {
    return (await this.pullChanges()).filter((change) => change.operation === 'delete');
  }
}
