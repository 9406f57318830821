import { eq, sql } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import type { Database } from '../../database/connection';
import { HttpError } from '../../http/HttpError';
import { createSessionLoader } from './createSessionLoader';
import { computeSha256 } from './hashing';
import { sessions } from './tables';

interface ActiveSession {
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
  const sessionLoader = createSessionLoader(database.$client);

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw createUnauthorizedError();
    const tokenHash = computeSha256(token);
    const session = await sessionLoader.load(tokenHash);
    if (!session) throw createUnauthorizedError();

    if (session.needsRenewal) {
      await database
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    response.locals.session = {
      tokenHash,
      userId: session.userId,
      revision: Number(session.revision),
    };
    next();
  };
}
