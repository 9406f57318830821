import type { AccountApi } from '@/services/api/accountApi';
import { ApiError } from '@/services/api/ApiError';
import type { Replica } from './Replica';
import type { SyncResponse } from './types';

const MAX_BATCH_SIZE = 200;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export type SyncPhase = 'idle' | 'syncing' | 'failed';

export interface SyncEngineOptions {
  userId: string;
  replica: Replica;
  api: Pick<AccountApi, 'sync'>;
  onPhaseChange: (phase: SyncPhase, error?: unknown) => void;
  onRejected: (rejectedCount: number) => void;
  /** Runs when the replica holds everything the server has. Its edits are sent in the same run. */
  onPullComplete: () => Promise<void>;
}

/** Pushes the queue and pulls changes, with one request in flight and backoff after a failure. */
export class SyncEngine {
  private activeRun: Promise<void> | undefined;
  private activeWrite: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isRunRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private batchSize = MAX_BATCH_SIZE;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves when the queue is sent and the pull is complete, or the attempt has failed. */
  requestSync(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    clearTimeout(this.retryTimer);
    this.isRunRequested = true;
    this.activeRun ??= this.runUntilSettled();
    return this.activeRun;
  }

  /** Resolves once the engine can no longer write to storage. A later response is discarded. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
    await Promise.allSettled([this.activeWrite]);
  }

  private async runUntilSettled(): Promise<void> {
    const { onPhaseChange } = this.options;
    onPhaseChange('syncing');
    try {
      do {
        this.isRunRequested = false;
        const hasMoreWork = await this.exchangeBatch();
        this.isRunRequested ||= hasMoreWork;
      } while (this.isRunRequested && !this.isStopped);
      this.failureCount = 0;
      this.batchSize = MAX_BATCH_SIZE;
      onPhaseChange('idle');
    } catch (error) {
      this.scheduleRetry();
      onPhaseChange('failed', error);
    } finally {
      this.activeRun = undefined;
    }
  }

  /** Returns true when another request is needed. */
  private async exchangeBatch(): Promise<boolean> {
    const { userId, replica, api } = this.options;
    const mutations = replica.listPendingMutations().slice(0, this.batchSize);
    try {
      const response = await api.sync({ userId, cursor: replica.getCursor(), mutations });
      if (this.isStopped) return false;
      this.activeWrite = this.storeResponse(response);
      await this.activeWrite;
      return response.hasMore || replica.listPendingMutations().length > 0;
    } catch (error) {
      const isBatchTooLarge =
        error instanceof ApiError && error.status === 413 && mutations.length > 1;
      if (!isBatchTooLarge) throw error;
      this.batchSize = Math.ceil(mutations.length / 2);
      return true;
    }
  }

  private async storeResponse(response: SyncResponse): Promise<void> {
    const { replica, onRejected, onPullComplete } = this.options;
    const rejectedCount = await replica.applySyncResponse(response);
    if (rejectedCount > 0) onRejected(rejectedCount);
    if (!response.hasMore) await onPullComplete();
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestSync(), maxDelayMs * (0.5 + Math.random() / 2));
  }
}
