import { randomUUID } from 'node:crypto';
import { createAccountApi } from '@/services/api/accountApi';
import { createAuthApi, type AuthApi, type Session } from '@/services/api/authApi';
import { createHttpClient, type Credentials } from '@/services/api/httpClient';
import { getRecordId } from '@/services/sync/edits';
import type { Change, Mutation, SyncedRecord, SyncResponse } from '@/services/sync/types';
import { createRecordSet, ENTITIES, type RecordSet } from './recordSet';

const MAX_MUTATION_COUNT = 200;

/** Reads and writes the records of one user through `POST /sync`, as another phone would. */
export interface SeedClient {
  /** Rejects when the server refuses any record. */
  pushRecords(records: Partial<RecordSet>): Promise<void>;
  pullRecords(): Promise<RecordSet>;
}

function createClient(
  apiUrl: string,
  credentials?: Credentials,
): ReturnType<typeof createHttpClient> {
  return createHttpClient({ baseURL: apiUrl, proxy: false }, credentials);
}

export function createAuthClient(apiUrl: string): AuthApi {
  return createAuthApi(createClient(apiUrl));
}

function buildMutations(records: Partial<RecordSet>): Mutation[] {
  return ENTITIES.flatMap((entity) =>
    (records[entity] ?? []).map(
      (record) => ({ mutationId: randomUUID(), operation: 'upsert', entity, record }) as Mutation,
    ),
  );
}

function assertAccepted(mutations: Mutation[], { results }: SyncResponse): void {
  const failure = results.find((result) => result.status !== 200);
  if (!failure) return;
  const mutation = mutations.find(({ mutationId }) => mutationId === failure.mutationId);
  throw new Error(`POST /sync refused ${JSON.stringify(mutation)}: ${JSON.stringify(failure)}`);
}

function collectRecords(changes: Change[]): RecordSet {
  const latestChanges = new Map(changes.map((change) => [getRecordId(change), change]));
  const records = createRecordSet();
  for (const change of latestChanges.values()) {
    if (change.operation === 'delete') continue;
    const entityRecords: SyncedRecord[] = records[change.entity];
    entityRecords.push(change.record);
  }
  return records;
}

export function createSeedClient(apiUrl: string, { token, user }: Session): SeedClient {
  const api = createAccountApi(createClient(apiUrl, { token, onUnauthorized: () => undefined }));
  return {
    async pushRecords(records) {
      const pending = buildMutations(records);
      let cursor = 0;
      while (pending.length > 0) {
        const mutations = pending.splice(0, MAX_MUTATION_COUNT);
        const response = await api.sync({ userId: user.id, cursor, mutations });
        assertAccepted(mutations, response);
        cursor = response.cursor;
      }
    },
    async pullRecords() {
      const changes: Change[] = [];
      let page = { cursor: 0, hasMore: true };
      while (page.hasMore) {
        const response = await api.sync({ userId: user.id, cursor: page.cursor, mutations: [] });
        changes.push(...response.changes);
        page = response;
      }
      return collectRecords(changes);
    },
  };
}
