import { randomBytes } from 'node:crypto';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { UserRow } from '../account/tables';
import { computeSha256 } from './hashing';
import type { Session } from './schemas';
import { sessions } from './tables';

const TOKEN_BYTE_COUNT = 32;

/** A PostgreSQL interval. */
export const SESSION_IDLE_TIMEOUT = '180 days';

export async function createSession(transaction: Transaction, user: UserRow): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const isExpired = lte(sessions.lastUsedAt, sql`now() - ${SESSION_IDLE_TIMEOUT}::interval`);
  await transaction.delete(sessions).where(and(eq(sessions.userId, user.id), isExpired));
  await transaction.insert(sessions).values({ tokenHash: computeSha256(token), userId: user.id });
  return {
    token,
    user: { id: user.id, email: user.email, createdAt: user.createdAt.toISOString() },
  };
}
