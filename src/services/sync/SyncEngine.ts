import type { AccountApi } from '@/services/api/accountApi';
import { ApiError } from '@/services/api/ApiError';
import type { Replica } from './Replica';

const MAX_BATCH_SIZE = 200;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export type SyncPhase = 'idle' | 'syncing' | 'failed';

interface SyncEngineOptions {
  userId: string;
  replica: Replica;
  api: Pick<AccountApi, 'sync'>;
  onStart: () => void;
  onSuccess: () => void;
  onFailure: (error: unknown) => void;
}

/** Pushes the queue and pulls changes, with one request in flight and backoff after a failure. */
export class SyncEngine {
  private activeRun: Promise<void> | undefined;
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

  /** A response that arrives after this call is discarded. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runUntilSettled(): Promise<void> {
    const { onStart, onSuccess, onFailure } = this.options;
    onStart();
    try {
      do {
        this.isRunRequested = false;
        const hasMoreWork = await this.exchangeBatch();
        this.isRunRequested ||= hasMoreWork;
      } while (this.isRunRequested && !this.isStopped);
      this.failureCount = 0;
      this.batchSize = MAX_BATCH_SIZE;
      onSuccess();
    } catch (error) {
      this.scheduleRetry();
      onFailure(error);
    } finally {
      this.activeRun = undefined;
    }
  }

  /** Returns true when another request is needed. */
  private async exchangeBatch(): Promise<boolean> {
    const { userId, replica, api } = this.options;
    const mutations = replica.listPendingMutations().slice(0, this.batchSize);
    try {
      const response = await api.sync({ userId, cursor: replica.pullState.getCursor(), mutations });
      if (this.isStopped) return false;
      await replica.applySyncResponse(response);
      return response.hasMore || replica.listPendingMutations().length > 0;
    } catch (error) {
      const isBatchTooLarge =
        error instanceof ApiError && error.status === 413 && mutations.length > 1;
      if (!isBatchTooLarge) throw error;
      this.batchSize = Math.ceil(mutations.length / 2);
      return true;
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    // A reconnection during the failed request must not wait out a long backoff.
    if (this.isRunRequested) this.failureCount = 0;
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestSync(), maxDelayMs * (0.5 + Math.random() / 2));
  }
}
