import type { KeyValueStorage } from '@/services/platform/types';

interface ClosableStorage extends KeyValueStorage {
  /** Makes later writes reject, and resolves when the writes in progress have ended. */
  close(): Promise<void>;
}

/** Guarantees that a late response or save cannot write a user's data back after sign-out. */
export function createClosableStorage(storage: KeyValueStorage): ClosableStorage {
  const activeWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function trackWrite(startWrite: () => Promise<void>): Promise<void> {
    if (isClosed) throw new Error('Cannot write to storage after the account was closed');
    const write = startWrite();
    activeWrites.add(write);
    await write.finally(() => activeWrites.delete(write));
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: (keys) => storage.getMany(keys),
    setMany: (entries) => trackWrite(() => storage.setMany(entries)),
    removeMany: (keys) => trackWrite(() => storage.removeMany(keys)),
    async close() {
      isClosed = true;
      await Promise.allSettled(activeWrites);
    },
  };
}
