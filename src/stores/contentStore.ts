import { createStore, type StoreApi } from 'zustand';
import type { Content } from '@/domain/types';
import type { AccountApi } from '@/services/api/accountApi';
import { parseContent } from '@/services/api/parseContent';
import type { KeyValueStorage } from '@/services/platform/types';
import { readDisposableJson, writeJson } from '@/services/storage/jsonStorage';
import { CONTENT_KEY } from '@/services/storage/storageKeys';

interface CachedContent {
  content: Content;
  etag: string | undefined;
}

export interface ContentState extends Partial<CachedContent> {
  downloadStatus: 'idle' | 'loading' | 'failed';
  /** Never rejects. A failed or malformed download leaves the last good copy in use. */
  refreshContent: () => Promise<void>;
}

export async function openContentStore(
  storage: KeyValueStorage,
  api: AccountApi,
): Promise<StoreApi<ContentState>> {
  const cached = await readDisposableJson<CachedContent>(storage, CONTENT_KEY);
  let activeDownload: Promise<void> | undefined;

  return createStore<ContentState>((setState, getState) => {
    async function downloadContent(): Promise<void> {
      setState({ downloadStatus: 'loading' });
      try {
        const download = await api.downloadContent(getState().etag);
        if (download) {
          const next = { content: parseContent(download.body), etag: download.etag };
          setState(next);
          // When the write fails, the content is still used, and the next start downloads it again.
          await Promise.allSettled([writeJson(storage, CONTENT_KEY, next)]);
        }
        setState({ downloadStatus: 'idle' });
      } catch {
        setState({ downloadStatus: 'failed' });
      }
    }

    return {
      ...cached,
      downloadStatus: 'idle',
      refreshContent() {
        activeDownload ??= downloadContent().finally(() => (activeDownload = undefined));
        return activeDownload;
      },
    };
  });
}
