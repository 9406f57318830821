import type pg from 'pg';
import type { Queryable } from '../../database/connection';
import type { HttpError } from '../../http/HttpError';
import { commitWritePlan } from './commitWritePlan';
import { loadWriteState } from './loadWriteState';
import type { Mutation } from './schemas';
import { WritePlan } from './WritePlan';

export interface WriteRequest {
  userId: string;
  mutations: readonly Mutation[];
  /** Throws the first rejection and writes nothing, instead of writing the other mutations. */
  isAtomic?: boolean;
}

/** Holds an entry for each rejected mutation. */
export type Rejections = Map<Mutation, HttpError>;

/** Returns undefined when a concurrent write of the same user came first. */
async function attemptWrite(
  client: Queryable,
  { userId, mutations, isAtomic }: WriteRequest,
): Promise<Rejections | undefined> {
  const plan = new WritePlan(await loadWriteState(client, userId, mutations));
  const rejections: Rejections = new Map();
  for (const mutation of mutations) {
    const rejection = plan.applyMutation(mutation);
    if (rejection && isAtomic) throw rejection;
    if (rejection) rejections.set(mutation, rejection);
  }
  const hasWrites = plan.revision > plan.state.revision;
  return !hasWrites || (await commitWritePlan(client, plan)) ? rejections : undefined;
}

async function writeUnderLock(pool: pg.Pool, request: WriteRequest): Promise<Rejections> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [request.userId]);
    const rejections = await attemptWrite(client, request);
    if (!rejections) throw new Error('users.revision changed while the row was locked');
    await client.query('COMMIT');
    client.release();
    return rejections;
  } catch (error) {
    // Destroying the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
}

/**
 * The only write path for synced records. The first attempt is optimistic and costs two round
 * trips. After a conflict, the second holds the user's row lock from the start and cannot conflict.
 */
export async function writeMutations(pool: pg.Pool, request: WriteRequest): Promise<Rejections> {
  if (request.mutations.length === 0) return new Map();
  return (await attemptWrite(pool, request)) ?? writeUnderLock(pool, request);
}
