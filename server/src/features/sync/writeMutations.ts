import type pg from 'pg';
import type { Queryable } from '../../database/connection';
import { commitWritePlan } from './commitWritePlan';
import { loadWriteState } from './loadWriteState';
import type { Mutation } from './schemas';
import { WritePlan } from './WritePlan';

interface WriteRequest {
  userId: string;
  mutations: readonly Mutation[];
  /** Throws the first rejection and writes nothing, instead of writing the other mutations. */
  isAtomic?: boolean;
}

/** Returns undefined when a concurrent write of the same user came first. */
async function attemptWrite(
  client: Queryable,
  { userId, mutations, isAtomic }: WriteRequest,
): Promise<WritePlan | undefined> {
  const plan = new WritePlan(await loadWriteState(client, userId, mutations));
  mutations.forEach((mutation) => plan.applyMutation(mutation));
  const [firstRejection] = plan.rejections.values();
  if (isAtomic && firstRejection) throw firstRejection;

  const hasWrites = plan.revision > plan.state.revision;
  return !hasWrites || (await commitWritePlan(client, plan)) ? plan : undefined;
}

async function writeUnderLock(pool: pg.Pool, request: WriteRequest): Promise<WritePlan> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [request.userId]);
    const plan = await attemptWrite(client, request);
    if (!plan) throw new Error('users.revision changed while the row was locked');
    await client.query('COMMIT');
    client.release();
    return plan;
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
export async function writeMutations(pool: pg.Pool, request: WriteRequest): Promise<WritePlan> {
  return (await attemptWrite(pool, request)) ?? writeUnderLock(pool, request);
}
