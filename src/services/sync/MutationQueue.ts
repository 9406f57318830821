import type { KeyValueStorage } from '@/services/platform/types';
import { listKeys, readManyJson, writeManyJson } from '@/services/storage/jsonStorage';
import { getRecordId } from './edits';
import { findRejectionUpdates, listRejectedWithOrphans } from './rejections';
import type { Mutation, MutationResult, QueueEntry, SyncResponse } from './types';

const ACCEPTED_STATUS = 200;
const DELETED_STATUS = 410;

function isRejection({ status }: MutationResult): boolean {
  return status !== ACCEPTED_STATUS && status !== DELETED_STATUS;
}

/**
 * The stored local writes, one key each, so that a save costs the same however many are queued.
 * Memory changes only after storage has. Callers must not overlap the asynchronous methods.
 */
export class MutationQueue {
  /** Not stored: after a restart these are sent again, which the server treats as a no-op. */
  private readonly acknowledgedIds = new Set<string>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    /** In ascending order of insertion, which is the order of `sequence`. */
    private readonly entriesBySequence: Map<number, QueueEntry>,
  ) {}

  static async open(storage: KeyValueStorage, keyPrefix: string): Promise<MutationQueue> {
    const stored = await readManyJson<QueueEntry>(storage, await listKeys(storage, keyPrefix));
    const entries = stored
      .filter((entry) => entry !== undefined)
      .sort((first, second) => first.sequence - second.sequence);
    const entriesBySequence = new Map(entries.map((entry) => [entry.sequence, entry]));
    return new MutationQueue(storage, keyPrefix, entriesBySequence);
  }

  /** Returns every entry that still lies on top of the server's records, oldest first. */
  listEntries(): QueueEntry[] {
    return [...this.entriesBySequence.values()];
  }

  listMutations(): Mutation[] {
    return this.listEntries().map(({ mutation }) => mutation);
  }

  /** Returns the entries that are waiting to be sent. */
  listPending(): QueueEntry[] {
    return this.listEntries().filter(
      ({ rejection, mutation }) => !rejection && !this.acknowledgedIds.has(mutation.mutationId),
    );
  }

  /** Stores the mutations of one commit in one write. */
  append(mutations: readonly Mutation[]): Promise<void> {
    const commitSequence = (this.listEntries().at(-1)?.sequence ?? 0) + 1;
    return this.saveEntries(
      mutations.map((mutation, index) => ({
        sequence: commitSequence + index,
        commitSequence,
        mutation,
      })),
    );
  }

  async applyResponse({ results, changes, hasMore }: SyncResponse): Promise<void> {
    await this.saveRejections(results.filter(isRejection));

    const accepted = this.findEntries(results, ACCEPTED_STATUS);
    const deletions = [...changes, ...accepted.map(({ mutation }) => mutation)].filter(
      ({ operation }) => operation === 'delete',
    );
    const refusedAsDeleted = this.findEntries(results, DELETED_STATUS).map(
      ({ mutation }) => mutation,
    );
    const deletedIds = new Set([...deletions, ...refusedAsDeleted].map(getRecordId));
    const { obsolete, retryable } = findRejectionUpdates(this.listEntries(), accepted, deletedIds);
    await this.saveEntries(retryable.map((entry) => ({ ...entry, rejection: undefined })));
    await this.removeEntries(obsolete);

    for (const result of results) {
      if (!isRejection(result)) this.acknowledgedIds.add(result.mutationId);
    }
    // Until the last page, the pull may not have delivered the acknowledged records.
    if (!hasMore) await this.removeAcknowledged();
  }

  discardRejected(recordId: string): Promise<void> {
    return this.removeEntries(listRejectedWithOrphans(this.listEntries(), [recordId]));
  }

  private findEntries(results: readonly MutationResult[], status: number): QueueEntry[] {
    const mutationIds = new Set(
      results.filter((result) => result.status === status).map(({ mutationId }) => mutationId),
    );
    return this.listEntries().filter(({ mutation }) => mutationIds.has(mutation.mutationId));
  }

  private saveRejections(rejections: readonly MutationResult[]): Promise<void> {
    return this.saveEntries(
      this.listEntries().flatMap((entry) => {
        const result = rejections.find(
          ({ mutationId }) => mutationId === entry.mutation.mutationId,
        );
        return result ? { ...entry, rejection: { status: result.status, ...result.error } } : [];
      }),
    );
  }

  private async removeAcknowledged(): Promise<void> {
    await this.removeEntries(
      this.listEntries().filter(({ mutation }) => this.acknowledgedIds.has(mutation.mutationId)),
    );
    this.acknowledgedIds.clear();
  }

  private async saveEntries(entries: readonly QueueEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await writeManyJson(
      this.storage,
      entries.map((entry) => [this.keyPrefix + entry.sequence, entry]),
    );
    entries.forEach((entry) => this.entriesBySequence.set(entry.sequence, entry));
  }

  private async removeEntries(entries: readonly QueueEntry[]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.removeMany(entries.map(({ sequence }) => this.keyPrefix + sequence));
    entries.forEach(({ sequence }) => this.entriesBySequence.delete(sequence));
  }
}
