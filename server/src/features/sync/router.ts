import { Router } from 'express';
import type pg from 'pg';
import { HttpError } from '../../http/HttpError';
import { createValidationError, parseInput } from '../../http/parseInput';
import { sendJsonWithRawField } from '../../http/sendRawJson';
import { pullChanges, pullFromMemory } from './pullChanges';
import {
  mutationSchema,
  syncEnvelopeSchema,
  type MutationResult,
  type SyncResponse,
} from './schemas';
import { writeMutations } from './writeMutations';
import type { WritePlan } from './WritePlan';

/** `plan` is undefined when no input is a valid mutation. */
async function pushMutations(
  pool: pg.Pool,
  userId: string,
  inputs: readonly { mutationId: string }[],
): Promise<{ results: MutationResult[]; plan: WritePlan | undefined }> {
  const entries = inputs.map((input) => ({
    mutationId: input.mutationId,
    parsed: mutationSchema.safeParse(input),
  }));
  const mutations = entries.flatMap(({ parsed }) => parsed.data ?? []);
  const plan = mutations.length > 0 ? await writeMutations(pool, { userId, mutations }) : undefined;

  const results = entries.map(({ mutationId, parsed }) => {
    const error = parsed.success
      ? plan?.rejections.get(parsed.data)
      : createValidationError(parsed.error);
    return { mutationId, status: error?.status ?? 200, error: error?.toJSON() };
  });
  return { results, plan };
}

export function createSyncRouter(pool: pg.Pool): Router {
  return Router().post('/', async (request, response) => {
    const { userId, revision } = response.locals.session;
    const body = parseInput(syncEnvelopeSchema, request.body);
    if (body.userId !== userId) {
      throw new HttpError('user_mismatch', 'userId: Differs from the user of the session', {
        field: 'userId',
      });
    }

    const { results, plan } = await pushMutations(pool, userId, body.mutations);

    // A cursor is ahead of the server after a restore from backup. Starting over skips no row.
    const cursor = body.cursor > revision ? 0 : body.cursor;
    const { changesJson, ...page } =
      pullFromMemory(cursor, revision, plan) ?? (await pullChanges(pool, userId, cursor));

    const fields: Omit<SyncResponse, 'changes'> = {
      results,
      ...page,
      serverTime: new Date().toISOString(),
    };
    sendJsonWithRawField(response, fields, 'changes', changesJson);
  });
}
