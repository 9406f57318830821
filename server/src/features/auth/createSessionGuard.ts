import { and, eq, not, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { users } from '../account/tables';
import { computeSha256 } from './hashing';
import { isSessionExpired } from './sessions';
import { sessions } from './tables';

export interface ActiveSession {
  tokenHash: string;
  userId: string;
  /** The user's revision at the start of the request. */
  revision: number;
}

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set on the routes behind the session guard. */
    session: ActiveSession;
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError('unauthorized', 'The bearer token is missing, invalid or expired');
}

export function createSessionGuard(database: Database): RequestHandler {
  const findSession = database
    .select({
      userId: users.id,
      revision: users.revision,
      // Renewing once an hour keeps a write out of nearly every request.
      needsRenewal: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isSessionExpired)))
    .prepare('find_session');

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw createUnauthorizedError();
    const tokenHash = computeSha256(token);
    const [session] = await findSession.execute({ tokenHash });
    if (!session) throw createUnauthorizedError();

    if (session.needsRenewal) {
      await database
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    response.locals.session = { tokenHash, userId: session.userId, revision: session.revision };
    next();
  };
}
