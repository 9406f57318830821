import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/services/platform/types';
import { createMutex } from '@/services/storage/createMutex';
import { getUserKeys } from '@/services/storage/storageKeys';
import { buildVisibleRecords, loadVisibleRecords } from './buildVisibleRecords';
import { createMutation } from './createMutation';
import { getRecordId } from './edits';
import { MutationQueue } from './MutationQueue';
import { PullState } from './PullState';
import { RecordTable } from './RecordTable';
import { RecordWindow } from './RecordWindow';
import { listUnresolvedRejections } from './rejections';
import { reuseIfEqual } from './reuseIfEqual';
import type { BuildEdits, Mutation, Snapshot, SyncResponse } from './types';

interface ReplicaOptions {
  userId: string;
  storage: KeyValueStorage;
  createId: () => string;
  getNow: () => Date;
  /** Returns the edits that follow from the records. Runs within each commit and after each pull. */
  buildDerivedEdits: BuildEdits;
}

/**
 * One user's data on this device: the server's records, and the queued edits on top of them.
 * Operations run one at a time, so none sees another's partial result.
 */
export class Replica {
  readonly snapshotStore: StoreApi<Snapshot>;
  private readonly runExclusive = createMutex();

  private constructor(
    private readonly options: ReplicaOptions,
    private readonly table: RecordTable,
    private readonly recordWindow: RecordWindow,
    private readonly queue: MutationQueue,
    readonly pullState: PullState,
  ) {
    this.snapshotStore = createStore(() => this.buildSnapshot(undefined));
  }

  static async open(options: ReplicaOptions): Promise<Replica> {
    const keys = getUserKeys(options.userId);
    const [table, queue, pullState] = await Promise.all([
      RecordTable.open(options.storage, keys.recordsPrefix),
      MutationQueue.open(options.storage, keys.queuePrefix),
      PullState.open(options.storage, keys.pullState),
    ]);
    const recordWindow = await RecordWindow.open(table, options.getNow());
    await loadVisibleRecords(recordWindow, queue.listMutations());
    return new Replica(options, table, recordWindow, queue, pullState);
  }

  listPendingMutations(): Mutation[] {
    return this.queue.listPending().map(({ mutation }) => mutation);
  }

  /**
   * Stores the edits in one write and only then shows them. `buildEdits` receives the snapshot
   * that includes every earlier commit. Rejects, with nothing changed, when the write fails.
   */
  commit(buildEdits: BuildEdits): Promise<void> {
    return this.runAndPublish(() => this.enqueueEdits(buildEdits));
  }

  /** Stores the rows, then the cursor, then the queue, so a crash only repeats work. */
  applySyncResponse(response: SyncResponse): Promise<void> {
    const receivedAt = this.options.getNow();
    return this.runAndPublish(async () => {
      await this.table.applyChanges(response.changes);
      await this.pullState.applyResponse(response, receivedAt);
      await this.queue.applyResponse(response);
      if (!response.hasMore) await this.enqueueEdits(() => []);
    });
  }

  discardRejected(recordId: string): Promise<void> {
    return this.runAndPublish(async () => {
      await this.queue.discardRejected(recordId);
      await loadVisibleRecords(this.recordWindow, this.queue.listMutations());
    });
  }

  /** Adds the records of a tub from `startDate` on to the snapshot, or all without a date. */
  loadRecordsSince(tubId: string, startDate?: Date): Promise<void> {
    return this.runAndPublish(() => this.recordWindow.includeRecordsSince(tubId, startDate));
  }

  /** Adds the next few older months of a tub to the snapshot. */
  loadOlderRecords(tubId: string): Promise<void> {
    return this.runAndPublish(() => this.recordWindow.includeOlderRecords(tubId));
  }

  /** Resolves when every operation that has been started is finished. */
  waitUntilIdle(): Promise<void> {
    return this.runExclusive(async () => undefined);
  }

  /** The write comes last, so that no later step can report a stored edit as failed. */
  private async enqueueEdits(buildEdits: BuildEdits): Promise<void> {
    const snapshot = this.snapshotStore.getState();
    const ownMutations = this.createMutations(buildEdits, snapshot);
    const records = await loadVisibleRecords(this.recordWindow, [
      ...this.queue.listMutations(),
      ...ownMutations,
    ]);
    const mutations = [
      ...ownMutations,
      ...this.createMutations(this.options.buildDerivedEdits, { ...snapshot, ...records }),
    ];
    await this.queue.append(mutations);
    this.table.markLocated(mutations.map(getRecordId));
  }

  private createMutations(buildEdits: BuildEdits, snapshot: Snapshot): Mutation[] {
    const serverNowMs = this.pullState.estimateServerTimeMs(this.options.getNow());
    return buildEdits(snapshot).map((edit) =>
      createMutation(edit, snapshot, this.options.createId(), serverNowMs),
    );
  }

  /** Publishes after a failure too, because the steps before it have taken effect. */
  private runAndPublish(operation: () => Promise<void>): Promise<void> {
    return this.runExclusive(() =>
      operation().finally(() =>
        this.snapshotStore.setState((previous) => this.buildSnapshot(previous)),
      ),
    );
  }

  private buildSnapshot(previous: Snapshot | undefined): Snapshot {
    const { recordWindow, queue, pullState } = this;
    const rejectedEntries = listUnresolvedRejections(queue.listEntries());
    return {
      ...buildVisibleRecords(recordWindow, queue.listMutations(), previous),
      pendingCount: new Set(queue.listPending().map((entry) => entry.commitSequence)).size,
      rejectedEntries: reuseIfEqual(rejectedEntries, previous?.rejectedEntries),
      hasCompletedFirstPull: pullState.getLastSyncedAt() !== undefined,
    };
  }
}
