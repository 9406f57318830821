import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { settings, users } from '../account/tables';
import { hashSecret, verifySecret } from './hashing';
import type { LoginRequest, RegisterRequest, Session } from './schemas';
import { createSession } from './sessions';

const DEFAULT_REMINDER = { remindersOn: false, reminderDay: 6, reminderTime: '10:00' };

function createCredentialsError(): HttpError {
  return new HttpError('invalid_credentials', 'email or password is incorrect');
}

export async function registerUser(
  database: Database,
  { email, password, units = 'metric' }: RegisterRequest,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, revision: 1 })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw new HttpError('email_taken', 'email: Already registered', { field: 'email' });

    await transaction.insert(settings).values({
      ...DEFAULT_REMINDER,
      userId: user.id,
      id: user.id,
      revision: user.revision,
      units,
      updatedAt: user.createdAt,
    });
    return createSession(transaction, user);
  });
}

export async function logInUser(
  database: Database,
  { email, password }: LoginRequest,
): Promise<Session> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isCorrect) throw createCredentialsError();

  return database.transaction(async (transaction) => {
    // Without this lock, a session for the old password could survive a concurrent reset.
    const [unchangedUser] = await transaction
      .select()
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchangedUser) throw createCredentialsError();
    return createSession(transaction, unchangedUser);
  });
}
