import type { ApiSchemas } from '@/domain/types';
import type { Mutation, MutationResult, SyncResponse } from '@/services/sync/types';
import { mutationSchema, syncRequestSchema } from '../../../server/src/features/sync/schemas';
import { HttpError } from '../../../server/src/http/HttpError';
import { parseInput } from '../../../server/src/http/parseInput';
import type { FakeAccount, FakeDatabase } from '../FakeDatabase';
import type { FakeResponse, Router } from '../router';

export interface SyncOptions {
  /** The number of changes in one response. */
  pageSize: number;
  /** A request with more mutations answers 413. */
  maxMutationCount: number;
}

function applyMutation(account: FakeAccount, mutation: Mutation): MutationResult {
  const { mutationId } = mutation;
  try {
    if (!account.appliedMutationIds.has(mutationId)) {
      account.records.applyWrite(parseInput(mutationSchema, mutation));
      account.appliedMutationIds.add(mutationId);
    }
    return { mutationId, status: 200 };
  } catch (error) {
    if (error instanceof HttpError)
      return { mutationId, status: error.status, error: error.toJSON() };
    throw error;
  }
}

export function addSyncRoutes(router: Router, database: FakeDatabase, options: SyncOptions): void {
  router.post('/sync', (request): FakeResponse<SyncResponse> => {
    const account = database.authenticateRequest(request);
    const { userId, cursor } = parseInput(
      syncRequestSchema.omit({ mutations: true }),
      request.body,
    );
    const { mutations } = request.body as ApiSchemas['SyncRequest'];
    if (userId !== account.user.id)
      throw new HttpError('user_mismatch', 'userId differs from the user of the session');
    if (mutations.length > options.maxMutationCount)
      throw new HttpError('payload_too_large', 'Too many mutations');

    const results = mutations.map((mutation) => applyMutation(account, mutation));
    const page = account.records.listChanges(cursor, options.pageSize);
    return { status: 200, body: { results, ...page, serverTime: new Date().toISOString() } };
  });
}
