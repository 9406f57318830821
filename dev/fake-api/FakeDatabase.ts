import { randomUUID } from 'node:crypto';
import type { ApiSchemas, Units, User } from '@/domain/types';
import { HttpError } from '../../server/src/http/HttpError';
import { RecordStore } from './RecordStore';
import type { FakeRequest } from './router';

export interface FakeAccount {
  user: User;
  password: string;
  tokens: Set<string>;
  /** The code that the real server would have mailed. */
  resetCode?: string;
  records: RecordStore;
  appliedMutationIds: Set<string>;
}

export function getBearerToken(request: FakeRequest): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

export class FakeDatabase {
  readonly accountsByEmail = new Map<string, FakeAccount>();

  createAccount(email: string, password: string, units: Units = 'metric'): FakeAccount {
    if (this.accountsByEmail.has(email))
      throw new HttpError('email_taken', 'Already registered', { field: 'email' });
    const user = { id: randomUUID(), email, createdAt: new Date().toISOString() };
    const records = new RecordStore();
    records.saveChange({
      operation: 'upsert',
      entity: 'settings',
      record: {
        id: user.id,
        units,
        remindersOn: false,
        reminderDay: 6,
        reminderTime: '10:00',
        updatedAt: user.createdAt,
      },
    });
    const account: FakeAccount = {
      user,
      password,
      records,
      tokens: new Set(),
      appliedMutationIds: new Set(),
    };
    this.accountsByEmail.set(email, account);
    return account;
  }

  createSession(account: FakeAccount): ApiSchemas['Session'] {
    const token = randomUUID();
    account.tokens.add(token);
    return { token, user: account.user };
  }

  /** Throws 401 unless `request` carries the token of a session. */
  authenticateRequest(request: FakeRequest): FakeAccount {
    const token = getBearerToken(request);
    const account = [...this.accountsByEmail.values()].find(({ tokens }) => tokens.has(token));
    if (!account) throw new HttpError('unauthorized', 'No session has this token');
    return account;
  }
}
