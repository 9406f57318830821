import { randomInt } from 'node:crypto';
import {
  loginRequestSchema,
  registerRequestSchema,
  resetConfirmRequestSchema,
  resetRequestSchema,
} from '../../../server/src/features/auth/schemas';
import { HttpError } from '../../../server/src/http/HttpError';
import { parseInput } from '../../../server/src/http/parseInput';
import { getBearerToken, type FakeDatabase } from '../FakeDatabase';
import type { Router } from '../router';

export function addAccountRoutes(router: Router, database: FakeDatabase): void {
  router.post('/auth/register', ({ body }) => {
    const { email, password, units } = parseInput(registerRequestSchema, body);
    const account = database.createAccount(email, password, units);
    return { status: 201, body: database.createSession(account) };
  });

  router.post('/auth/login', ({ body }) => {
    const { email, password } = parseInput(loginRequestSchema, body);
    const account = database.accountsByEmail.get(email);
    if (account?.password !== password)
      throw new HttpError('invalid_credentials', 'email or password is incorrect');
    return { status: 200, body: database.createSession(account) };
  });

  router.post('/auth/reset-request', ({ body }) => {
    const account = database.accountsByEmail.get(parseInput(resetRequestSchema, body).email);
    if (account) account.resetCode = String(randomInt(1_000_000)).padStart(6, '0');
    return { status: 204 };
  });

  router.post('/auth/reset-confirm', ({ body }) => {
    const { email, code, password } = parseInput(resetConfirmRequestSchema, body);
    const account = database.accountsByEmail.get(email);
    if (account?.resetCode !== code)
      throw new HttpError('invalid_code', 'Wrong or used code', { field: 'code' });
    account.password = password;
    account.resetCode = undefined;
    account.tokens.clear();
    return { status: 200, body: database.createSession(account) };
  });

  router.post('/auth/logout', (request) => {
    database.authenticateRequest(request).tokens.delete(getBearerToken(request));
    return { status: 204 };
  });

  router.delete('/account', (request) => {
    database.accountsByEmail.delete(database.authenticateRequest(request).user.email);
    return { status: 204 };
  });
}
