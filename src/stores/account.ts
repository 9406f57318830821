import { createStore, type StoreApi } from 'zustand';
import type { User } from '@/domain/types';
import { createAccountApi, type AccountApi } from '@/services/api/accountApi';
import { ApiError } from '@/services/api/ApiError';
import type { Session } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';
import type { PlatformServices } from '@/services/platform/types';
import { createClosableStorage } from '@/services/storage/createClosableStorage';
import { Replica } from '@/services/sync/Replica';
import { SyncEngine, type SyncPhase } from '@/services/sync/SyncEngine';
import type { BuildEdits, Snapshot } from '@/services/sync/types';
import { buildSupersedeEdits } from './actions/supersedePlans';
import { openContentStore, type ContentState } from './contentStore';
import { openDeviceStore, type DeviceStore } from './deviceStore';

export interface SyncStatus {
  isOnline: boolean;
  phase: SyncPhase;
  /** The ApiError or storage error of the last sync. It stays during a retry. */
  error?: unknown;
  lastSyncedAt?: Date;
}

/** The stores and operations of the signed-in user. */
export interface Account {
  user: User;
  api: AccountApi;
  recordStore: StoreApi<Snapshot>;
  contentStore: StoreApi<ContentState>;
  deviceStore: DeviceStore;
  syncStore: StoreApi<SyncStatus>;
  createId: () => string;
  getNow: () => Date;
  /** The one write path: stores the edits, supersedes outdated plans and starts a sync. */
  commit: (buildEdits: BuildEdits) => Promise<void>;
  discardRejected: Replica['discardRejected'];
  loadOlderRecords: Replica['loadOlderRecords'];
  loadRecordsSince: Replica['loadRecordsSince'];
  /** Syncs records and content. Never rejects: the outcome is in `syncStore`. */
  refresh: () => Promise<void>;
  /** Stops syncing. Resolves once the account no longer writes to storage. */
  close: () => Promise<void>;
}

export interface AccountOptions {
  services: Pick<PlatformServices, 'httpConfig' | 'storage' | 'connectivity' | 'createId'>;
  session: Session;
  getNow: () => Date;
  onUnauthorized: () => void;
  onRejected: (rejectedCount: number) => void;
}

export async function openAccount({
  services,
  session,
  getNow,
  onUnauthorized,
  onRejected,
}: AccountOptions): Promise<Account> {
  const { createId } = services;
  const storage = createClosableStorage(services.storage);
  const { token, user } = session;
  const api = createAccountApi(createHttpClient(services.httpConfig, { token, onUnauthorized }));
  const [replica, contentStore, deviceStore] = await Promise.all([
    Replica.open({
      userId: user.id,
      storage,
      createId,
      getNow,
      buildDerivedEdits: buildSupersedeEdits,
    }),
    openContentStore(storage, api),
    openDeviceStore(storage, user.id),
  ]);

  const recordStore = replica.snapshotStore;
  const syncStore = createStore<SyncStatus>(() => ({
    isOnline: true,
    phase: 'idle',
    lastSyncedAt: replica.pullState.getLastSyncedAt(),
  }));

  const engine = new SyncEngine({
    userId: user.id,
    replica,
    api,
    onStart: () => syncStore.setState({ phase: 'syncing' }),
    onSuccess() {
      const hasRecovered = syncStore.getState().error !== undefined;
      const lastSyncedAt = replica.pullState.getLastSyncedAt();
      syncStore.setState({ phase: 'idle', error: undefined, lastSyncedAt });
      // Content has no retry timer of its own.
      if (hasRecovered) void contentStore.getState().refreshContent();
      // The account still exists. A failed write is repeated after the next sync.
      if (deviceStore.getState().isDeletionUnconfirmed) {
        void Promise.allSettled([
          deviceStore.saveState(() => ({ isDeletionUnconfirmed: undefined })),
        ]);
      }
    },
    onFailure(error) {
      syncStore.setState({ phase: 'failed', error });
      if (error instanceof ApiError && error.code === 'user_mismatch') onUnauthorized();
    },
  });

  async function refresh(): Promise<void> {
    await Promise.all([contentStore.getState().refreshContent(), engine.requestSync()]);
  }

  recordStore.subscribe(({ rejectedEntries }, previous) => {
    const added = rejectedEntries.filter((entry) => !previous.rejectedEntries.includes(entry));
    if (added.length > 0) onRejected(added.length);
  });

  const unsubscribeFromConnectivity = services.connectivity.subscribe((isOnline) => {
    const hasReconnected = isOnline && !syncStore.getState().isOnline;
    syncStore.setState({ isOnline });
    if (hasReconnected) void refresh();
  });

  return {
    user,
    api,
    recordStore,
    contentStore,
    deviceStore,
    syncStore,
    createId,
    getNow,
    refresh,
    async commit(buildEdits) {
      await replica.commit(buildEdits);
      if (syncStore.getState().isOnline) void engine.requestSync();
    },
    discardRejected: (recordId) => replica.discardRejected(recordId),
    loadOlderRecords: (tubId) => replica.loadOlderRecords(tubId),
    loadRecordsSince: (tubId, startDate) => replica.loadRecordsSince(tubId, startDate),
    async close() {
      unsubscribeFromConnectivity();
      engine.stop();
      await replica.waitUntilIdle();
      await storage.close();
    },
  };
}
