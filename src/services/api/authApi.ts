import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '@/domain/types';

export type Session = ApiSchemas['Session'];

/** The calls that need no session. */
export interface AuthApi {
  register(request: ApiSchemas['RegisterRequest']): Promise<Session>;
  logIn(request: ApiSchemas['LoginRequest']): Promise<Session>;
  requestReset(request: ApiSchemas['ResetRequest']): Promise<void>;
  confirmReset(request: ApiSchemas['ResetConfirmRequest']): Promise<Session>;
}

export function createAuthApi(client: AxiosInstance): AuthApi {
  return {
    register: async (request) => (await client.post<Session>('/auth/register', request)).data,
    logIn: async (request) => (await client.post<Session>('/auth/login', request)).data,
    requestReset: (request) => client.post('/auth/reset-request', request),
    confirmReset: async (request) =>
      (await client.post<Session>('/auth/reset-confirm', request)).data,
  };
}
