import { AxiosError, type AxiosInstance } from 'axios';
import type { ApiSchemas } from '@/domain/types';
import { ApiError } from './ApiError';

export interface ContentDownload {
  body: unknown;
  etag: string | undefined;
}

/** The calls of a signed-in user. */
export interface AccountApi {
  sync(request: ApiSchemas['SyncRequest']): Promise<ApiSchemas['SyncResponse']>;
  /** Resolves to undefined when the content still matches `etag`. */
  downloadContent(etag: string | undefined): Promise<ContentDownload | undefined>;
  logOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(client: AxiosInstance): AccountApi {
  return {
    async sync(request) {
      const { data } = await client.post<ApiSchemas['SyncResponse']>('/sync', request);
      // A captive portal answers 200 with its own page.
      if (data?.results?.length !== request.mutations.length) {
        throw new ApiError(new AxiosError('POST /sync did not return one result per mutation'));
      }
      return data;
    },
    async downloadContent(etag) {
      const response = await client.get<unknown>('/content', {
        headers: { 'If-None-Match': etag },
        validateStatus: (status) => status === 200 || status === 304,
      });
      return response.status === 304
        ? undefined
        : { body: response.data, etag: response.headers.etag };
    },
    logOut: () => client.post('/auth/logout'),
    deleteAccount: () => client.delete('/account'),
  };
}
