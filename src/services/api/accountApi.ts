import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '@/domain/types';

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
    sync: async (request) => (await client.post<ApiSchemas['SyncResponse']>('/sync', request)).data,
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
