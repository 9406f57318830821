import { eq } from 'drizzle-orm';
import { Router, type RequestHandler } from 'express';
import type { BackgroundTasks } from '../../BackgroundTasks';
import type { Database } from '../../database/connection';
import { parseInput } from '../../http/parseInput';
import type { AuthRateLimits } from './AuthRateLimits';
import { logInUser, registerUser } from './credentials';
import { issueResetCode, resetPassword } from './passwordReset';
import type { SendResetMail } from './resetMailer';
import {
  loginRequestSchema,
  registerRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
} from './schemas';
import { sessions } from './tables';

interface AuthDependencies {
  database: Database;
  backgroundTasks: BackgroundTasks;
  sendResetMail: SendResetMail;
  rateLimits: AuthRateLimits;
  requireSession: RequestHandler;
}

export function createAuthRouter({
  database,
  backgroundTasks,
  sendResetMail,
  rateLimits,
  requireSession,
}: AuthDependencies): Router {
  const router = Router();

  router.post('/register', async (request, response) => {
    const body = parseInput(registerRequestSchema, request.body);
    await rateLimits.countAttempt('register', request.ip, body.email);
    response.status(201).json(await registerUser(database, body));
  });

  router.post('/login', async (request, response) => {
    const body = parseInput(loginRequestSchema, request.body);
    await rateLimits.countAttempt('login', request.ip, body.email);
    response.json(await logInUser(database, body));
  });

  router.post('/reset-request', async (request, response) => {
    const { email } = parseInput(resetRequestSchema, request.body);
    await rateLimits.countAttempt('reset-request', request.ip, email);
    // Responding before the lookup makes a known and an unknown email take the same time.
    response.status(204).end();
    backgroundTasks.add('issueResetCode', issueResetCode(database, sendResetMail, email));
  });

  router.post('/reset-confirm', async (request, response) => {
    const body = parseInput(resetConfirmRequestSchema, request.body);
    await rateLimits.countAttempt('reset-confirm', request.ip, body.email);
    await rateLimits.countCodeGuess(body.email);
    const session = await resetPassword(database, body);
    await rateLimits.clearCodeGuesses(body.email);
    response.json(session);
  });

  router.post('/logout', requireSession, async (_request, response) => {
    await database
      .delete(sessions)
      .where(eq(sessions.tokenHash, response.locals.session.tokenHash));
    response.status(204).end();
  });

  return router;
}
