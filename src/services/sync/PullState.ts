import type { KeyValueStorage } from '@/services/platform/types';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { SyncResponse } from './types';

interface StoredPullState {
  cursor: number;
  serverOffsetMs: number;
  /** The device time at which a pull last reached its final page. */
  lastSyncedAt?: string;
}

/** What the last response said about the server: how far the pull got, and the server's clock. */
export class PullState {
  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private state: StoredPullState,
  ) {}

  static async open(storage: KeyValueStorage, key: string): Promise<PullState> {
    const stored = await readJson<StoredPullState>(storage, key);
    return new PullState(storage, key, stored ?? { cursor: 0, serverOffsetMs: 0 });
  }

  getCursor(): number {
    return this.state.cursor;
  }

  /** Returns undefined until the first pull is complete. */
  getLastSyncedAt(): Date | undefined {
    return this.state.lastSyncedAt ? new Date(this.state.lastSyncedAt) : undefined;
  }

  estimateServerTimeMs(now: Date): number {
    return now.getTime() + this.state.serverOffsetMs;
  }

  async applyResponse(
    { cursor, hasMore, serverTime }: SyncResponse,
    receivedAt: Date,
  ): Promise<void> {
    const next = {
      cursor,
      serverOffsetMs: Date.parse(serverTime) - receivedAt.getTime(),
      lastSyncedAt: hasMore ? this.state.lastSyncedAt : receivedAt.toISOString(),
    };
    await writeJson(this.storage, this.key, next);
    this.state = next;
  }
}
