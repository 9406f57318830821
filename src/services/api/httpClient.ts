import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import type { ApiSchemas } from '@/domain/types';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Credentials {
  token: string;
  onUnauthorized: () => void;
}

/** A client is bound to one token, so a late 401 cannot end the session that followed it. */
export function createHttpClient(
  config: CreateAxiosDefaults,
  credentials?: Credentials,
): AxiosInstance {
  const client = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...config,
  });
  client.interceptors.request.use((request) => {
    if (credentials) request.headers.setAuthorization(`Bearer ${credentials.token}`);
    return request;
  });
  client.interceptors.response.use(undefined, (error: AxiosError<ApiSchemas['ErrorResponse']>) => {
    if (error.response?.status === 401) credentials?.onUnauthorized();
    throw new ApiError(error);
  });
  return client;
}
