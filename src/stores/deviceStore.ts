import { createStore, type StoreApi } from 'zustand';
import type { GuideProgress } from '@/domain/guides/guideRun';
import type { DateReset } from '@/domain/weekly/dateResets';
import type { KeyValueStorage } from '@/services/platform/types';
import { createMutex } from '@/services/storage/createMutex';
import { readDisposableJson, writeJson } from '@/services/storage/jsonStorage';
import { getUserKeys } from '@/services/storage/storageKeys';

/** A user's state that is stored on this device and not synced. */
export interface DeviceState {
  activeTubId?: string;
  /** True from an account deletion that got no response until the next successful sync. */
  isDeletionUnconfirmed?: boolean;
  /** Keyed by `${tubId}/${guideId}`. */
  guideProgress: Record<string, GuideProgress | undefined>;
  /** The latest reset of each tub date, keyed by `${tubId}/${field}`. */
  dateResets: Record<string, DateReset | undefined>;
}

export interface DeviceStore extends StoreApi<DeviceState> {
  /** Stores the update and only then shows it. Rejects when the write fails. */
  saveState: (buildUpdate: (state: DeviceState) => Partial<DeviceState>) => Promise<void>;
}

export async function openDeviceStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<DeviceStore> {
  const key = getUserKeys(userId).deviceState;
  const stored = await readDisposableJson<DeviceState>(storage, key);
  const store = createStore<DeviceState>(() => ({ guideProgress: {}, dateResets: {}, ...stored }));
  const runExclusive = createMutex();
  return {
    ...store,
    saveState: (buildUpdate) =>
      runExclusive(async () => {
        const next = { ...store.getState(), ...buildUpdate(store.getState()) };
        await writeJson(storage, key, next);
        store.setState(next);
      }),
  };
}
