import { eq } from 'drizzle-orm';
import { Router } from 'express';
import type { Database } from '../../database/connection';
import type { AuthRateLimits } from '../auth/AuthRateLimits';
import { users } from './tables';

export function createAccountRouter(database: Database, rateLimits: AuthRateLimits): Router {
  return Router().delete('/', async (_request, response) => {
    // Foreign keys cascade from users to every table that holds a user id.
    const [user] = await database
      .delete(users)
      .where(eq(users.id, response.locals.session.userId))
      .returning({ email: users.email });
    if (user) await rateLimits.deleteAccountCounters(user.email);
    response.status(204).end();
  });
}
