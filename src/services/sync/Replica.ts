import { subMonths } from 'date-fns/subMonths';
import type { KeyValueStorage } from '@/services/platform/types';
import { createMutex } from '@/services/storage/createMutex';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import { getUserKeys } from '@/services/storage/storageKeys';
import { buildSnapshot } from './buildSnapshot';
import { createMutation } from './createMutation';
import { getRecordId } from './edits';
import { MutationQueue } from './MutationQueue';
import { ACCOUNT_SCOPE, getMonth, getPartition } from './partitions';
import { RecordTable } from './RecordTable';
import type { Edit, Mutation, Snapshot, SyncResponse } from './types';

/** Covers the interval of a quarterly task. */
const INITIAL_MONTH_COUNT = 4;
const OLDER_MONTH_COUNT = 3;

/** A smaller change of the clock offset is network latency and is not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

interface SyncState {
  cursor: number;
  serverOffsetMs: number;
  hasCompletedFirstPull: boolean;
}

export interface ReplicaOptions {
  userId: string;
  storage: KeyValueStorage;
  createId: () => string;
  getNow: () => Date;
}

/** One user's data on this device: the server's records, and the queued edits on top of them. */
export class Replica {
  private readonly startMonthsByTubId = new Map<string, string>();
  private readonly initialStartMonth: string;
  private readonly listeners = new Set<(snapshot: Snapshot) => void>();
  private readonly runExclusive = createMutex();
  private snapshot: Snapshot;

  private constructor(
    private readonly options: ReplicaOptions,
    private readonly table: RecordTable,
    private readonly queue: MutationQueue,
    private syncState: SyncState,
  ) {
    this.initialStartMonth = getMonth(
      subMonths(options.getNow(), INITIAL_MONTH_COUNT).toISOString(),
    );
    this.snapshot = this.buildNextSnapshot();
  }

  static async open(options: ReplicaOptions): Promise<Replica> {
    const keys = getUserKeys(options.userId);
    const [table, queue, syncState] = await Promise.all([
      RecordTable.open(options.storage, keys.recordsPrefix),
      MutationQueue.open(options.storage, keys.queuePrefix),
      readJson<SyncState>(options.storage, keys.syncState),
    ]);
    const replica = new Replica(
      options,
      table,
      queue,
      syncState ?? { cursor: 0, serverOffsetMs: 0, hasCompletedFirstPull: false },
    );
    await table.loadMonths(ACCOUNT_SCOPE);
    for (const { id } of table.listRecords(ACCOUNT_SCOPE, 'tubs')) {
      await table.loadMonths(id, replica.initialStartMonth);
    }
    await replica.loadMonthsOfMutations(queue.listMutations());
    await replica.publishWithLatestTests();
    return replica;
  }

  getSnapshot(): Snapshot {
    return this.snapshot;
  }

  getCursor(): number {
    return this.syncState.cursor;
  }

  listPendingMutations(): Mutation[] {
    return this.queue.listPending();
  }

  subscribe(listener: (snapshot: Snapshot) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /**
   * Stores the edits atomically and only then shows them. `buildEdits` receives the snapshot that
   * includes every earlier commit. Rejects, with nothing changed, when the write fails.
   */
  commit(buildEdits: (snapshot: Snapshot) => Edit[]): Promise<void> {
    return this.runExclusive(async () => {
      const serverNowMs = this.options.getNow().getTime() + this.syncState.serverOffsetMs;
      const mutations = buildEdits(this.snapshot).map((edit) =>
        createMutation(edit, this.snapshot, this.options.createId(), serverNowMs),
      );
      if (mutations.length === 0) return;
      await this.loadMonthsOfMutations(mutations);
      await this.queue.append(mutations);
      await this.publishWithLatestTests();
    });
  }

  discardRejected(recordId: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.queue.discardRejected(recordId);
      await this.publishWithLatestTests();
    });
  }

  /** Stores the rows, then the cursor, then trims the queue. Returns the rejected count. */
  async applySyncResponse({
    results,
    changes,
    cursor,
    hasMore,
    serverTime,
  }: SyncResponse): Promise<number> {
    const serverOffsetMs = Date.parse(serverTime) - this.options.getNow().getTime();
    await this.table.applyChanges(changes, new Set(this.queue.listMutations().map(getRecordId)));
    await this.saveSyncState({
      cursor,
      serverOffsetMs,
      hasCompletedFirstPull: this.syncState.hasCompletedFirstPull || !hasMore,
    });
    return this.runExclusive(async () => {
      const rejectedCount = await this.queue.applyResults(results);
      if (!hasMore) await this.queue.removeAcknowledged();
      await this.publishWithLatestTests();
      return rejectedCount;
    });
  }

  /** Adds the records of a tub from `startDate` on to the snapshot, or all without a date. */
  async loadRecordsSince(tubId: string, startDate?: Date): Promise<void> {
    await this.extendWindow(tubId, startDate ? getMonth(startDate.toISOString()) : '');
    this.publish();
  }

  /** Adds the next few older months of a tub to the snapshot. */
  async loadOlderRecords(tubId: string): Promise<void> {
    const olderMonths = this.table
      .listMonths(tubId)
      .filter((month) => month < this.getStartMonth(tubId));
    await this.extendWindow(tubId, olderMonths[OLDER_MONTH_COUNT - 1] ?? '');
    this.publish();
  }

  private getStartMonth(tubId: string): string {
    return this.startMonthsByTubId.get(tubId) ?? this.initialStartMonth;
  }

  private async extendWindow(tubId: string, startMonth: string): Promise<void> {
    if (startMonth >= this.getStartMonth(tubId)) return;
    await this.table.loadMonths(tubId, startMonth);
    // A concurrent call may have extended the window further during the load.
    if (startMonth < this.getStartMonth(tubId)) this.startMonthsByTubId.set(tubId, startMonth);
  }

  private async loadMonthsOfMutations(mutations: readonly Mutation[]): Promise<void> {
    for (const mutation of mutations) {
      if (mutation.operation === 'delete') continue;
      const { scope, month } = getPartition(mutation);
      await this.extendWindow(scope, month);
    }
  }

  /** Publishes, then loads older months until each tub that has a test shows its latest one. */
  private async publishWithLatestTests(): Promise<void> {
    this.publish();
    const incompleteTub = Object.entries(this.snapshot.recordsByTubId).find(
      ([, records]) => records.tests.length === 0 && records.hasOlderRecords,
    );
    if (!incompleteTub) return;
    await this.loadOlderRecords(incompleteTub[0]);
    await this.publishWithLatestTests();
  }

  private async saveSyncState(next: SyncState): Promise<void> {
    const { cursor, serverOffsetMs, hasCompletedFirstPull } = this.syncState;
    const isUnchanged =
      next.cursor === cursor &&
      next.hasCompletedFirstPull === hasCompletedFirstPull &&
      Math.abs(next.serverOffsetMs - serverOffsetMs) < CLOCK_TOLERANCE_MS;
    if (isUnchanged) return;
    await writeJson(this.options.storage, getUserKeys(this.options.userId).syncState, next);
    this.syncState = next;
  }

  private buildNextSnapshot(previous?: Snapshot): Snapshot {
    const { table, queue, syncState } = this;
    const getStartMonth = (tubId: string): string => this.getStartMonth(tubId);
    return buildSnapshot(
      { table, queue, getStartMonth, hasCompletedFirstPull: syncState.hasCompletedFirstPull },
      previous,
    );
  }

  private publish(): void {
    this.snapshot = this.buildNextSnapshot(this.snapshot);
    this.listeners.forEach((listener) => listener(this.snapshot));
  }
}
