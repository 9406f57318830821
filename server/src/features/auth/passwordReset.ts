import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { users } from '../account/tables';
import { hashSecret, verifySecret } from './hashing';
import type { SendResetMail } from './resetMailer';
import type { ResetConfirmRequest, Session } from './schemas';
import { createSession } from './sessions';
import { resetCodes, sessions } from './tables';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;

function createInvalidCodeError(): HttpError {
  return new HttpError('invalid_code', 'code: Incorrect, expired or already used', {
    field: 'code',
  });
}

/** Replaces any earlier code of the account. Does nothing for an unknown `email`. */
export async function issueResetCode(
  database: Database,
  sendResetMail: SendResetMail,
  email: string,
): Promise<void> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) return;

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await database
    .insert(resetCodes)
    .values({ userId: user.id, ...values })
    .onConflictDoUpdate({ target: resetCodes.userId, set: values });
  await sendResetMail({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
}

/** Sets the password, ends every session of the account and starts a new one. */
export async function resetPassword(
  database: Database,
  { email, code, password }: ResetConfirmRequest,
): Promise<Session> {
  // Counting before verifying holds concurrent guesses to the limit.
  const [attempt] = await database
    .update(resetCodes)
    .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, resetCodes.userId),
        eq(users.email, email),
        lt(resetCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(resetCodes.expiresAt, sql`now()`),
      ),
    )
    .returning({ userId: resetCodes.userId, codeHash: resetCodes.codeHash });
  const isCorrect = await verifySecret(attempt?.codeHash, code);
  if (!attempt || !isCorrect) throw createInvalidCodeError();

  const { userId, codeHash } = attempt;
  const passwordHash = await hashSecret(password);
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, userId))
      .returning();
    // Of two concurrent confirmations, one deletes the row and the other rolls back.
    const { rowCount } = await transaction
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, userId), eq(resetCodes.codeHash, codeHash)));
    if (!user || rowCount === 0) throw createInvalidCodeError();

    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    return createSession(transaction, user);
  });
}
