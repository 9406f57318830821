import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '@/domain/types';
import type { Session } from '@/services/api/authApi';
import { createAuthClient, createSeedClient, type SeedClient } from '../../dev/seed/seedClient';
import { API_URL } from './environment';

export interface TestAccount extends Session, SeedClient {
  email: string;
  password: string;
}

export const DEFAULT_PASSWORD = 'warm water 38';

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount({
  email = createUniqueEmail(),
  password = DEFAULT_PASSWORD,
  units = 'metric',
}: Partial<ApiSchemas['RegisterRequest']> = {}): Promise<TestAccount> {
  const session = await createAuthClient(API_URL).register({ email, password, units });
  return { ...session, ...createSeedClient(API_URL, session), email, password };
}

/** Returns the account with a new session, as after signing in on another phone. */
export async function logInAgain(account: TestAccount): Promise<TestAccount> {
  const { email, password } = account;
  const session = await createAuthClient(API_URL).logIn({ email, password });
  return { ...session, ...createSeedClient(API_URL, session), email, password };
}
