import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type {
  Connectivity,
  KeyValueStorage,
  PlatformServices,
  SharedFile,
  TokenStorage,
} from '@/services/platform/types';
import { version } from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createPreviewNotifications } from './createPreviewNotifications';
import { DATABASE_NAME, OBJECT_STORE_NAME, TOKEN_KEY } from './storageNames';

/** IndexedDB, because the localStorage quota of about 5 MB cannot hold years of tests. */
function createStorage(): KeyValueStorage {
  const store = createStore(DATABASE_NAME, OBJECT_STORE_NAME);
  return {
    getAllKeys: () => keys<string>(store),
    getMany: (requestedKeys) => getMany<string | undefined>([...requestedKeys], store),
    setMany: (entries) => setMany([...entries], store),
    removeMany: (removedKeys) => delMany([...removedKeys], store),
  };
}

const tokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

async function downloadFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

export function createPreviewServices(): PlatformServices {
  return {
    appVersion: version,
    defaultUnits: navigator.language === 'en-US' ? 'imperial' : 'metric',
    httpConfig: { baseURL: process.env.EXPO_PUBLIC_API_URL },
    storage: createStorage(),
    tokenStorage,
    connectivity,
    notifications: createPreviewNotifications(),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    DatePicker: BrowserDatePicker,
    createId: () => crypto.randomUUID(),
    shareFile: downloadFile,
    openSystemSettings: async () => console.info('A phone opens its system settings here.'),
  };
}
