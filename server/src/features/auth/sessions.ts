import { randomBytes } from 'node:crypto';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { UserRow } from '../account/tables';
import { computeSha256 } from './hashing';
import type { Session } from './schemas';
import { sessions } from './tables';

const TOKEN_BYTE_COUNT = 32;

export const isSessionExpired = lte(sessions.lastUsedAt, sql`now() - interval '180 days'`);

export async function createSession(transaction: Transaction, user: UserRow): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await transaction.delete(sessions).where(and(eq(sessions.userId, user.id), isSessionExpired));
  await transaction.insert(sessions).values({ tokenHash: computeSha256(token), userId: user.id });
  return {
    token,
    user: { id: user.id, email: user.email, createdAt: user.createdAt.toISOString() },
  };
}
