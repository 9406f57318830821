import type { KeyValueStorage } from '@/services/platform/types';
import { listKeys, readManyJson, writeManyJson } from '@/services/storage/jsonStorage';
import { getRecordId, listParentIds } from './edits';
import type { Mutation, MutationResult, QueueEntry } from './types';

/** Applied, or overtaken by a deletion. Neither needs the owner's attention. */
const SETTLED_STATUSES = [200, 410];

/** The stored local writes, one key each, so that a save costs the same however many are queued. */
export class MutationQueue {
  /** Not stored: after a restart these are sent again, which the server treats as a no-op. */
  private readonly acknowledgedIds = new Set<string>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private entries: readonly QueueEntry[],
  ) {}

  static async open(storage: KeyValueStorage, keyPrefix: string): Promise<MutationQueue> {
    const stored = await readManyJson<QueueEntry>(storage, await listKeys(storage, keyPrefix));
    const entries = stored
      .filter((entry) => entry !== undefined)
      .sort((first, second) => first.sequence - second.sequence);
    return new MutationQueue(storage, keyPrefix, entries);
  }

  /** Returns every mutation that still lies on top of the server's records, oldest first. */
  listMutations(): Mutation[] {
    return this.entries.map((entry) => entry.mutation);
  }

  listPending(): Mutation[] {
    return this.entries
      .filter((entry) => !entry.rejection && !this.acknowledgedIds.has(entry.mutation.mutationId))
      .map((entry) => entry.mutation);
  }

  listRejected(): QueueEntry[] {
    return this.entries.filter((entry) => entry.rejection);
  }

  /**
   * Stores `mutations`. If one corrects a rejected record, it replaces the rejected version, and
   * the other rejected mutations are queued after it, since they may have failed as its children.
   */
  async append(mutations: readonly Mutation[]): Promise<void> {
    const editedIds = new Set(mutations.map(getRecordId));
    const rejected = this.listRejected();
    const isCorrection = rejected.some((entry) => editedIds.has(getRecordId(entry.mutation)));
    const replaced = isCorrection ? rejected : [];
    const retried = replaced
      .map((entry) => entry.mutation)
      .filter((mutation) => !editedIds.has(getRecordId(mutation)));

    const firstSequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
    const added = [...mutations, ...retried].map((mutation, index) => ({
      sequence: firstSequence + index,
      mutation,
    }));
    await this.saveEntries(added);
    this.entries = [...this.entries, ...added];
    await this.removeEntries(replaced);
  }

  /** Returns the number of mutations that `results` rejects. */
  async applyResults(results: readonly MutationResult[]): Promise<number> {
    const rejections = new Map<string, QueueEntry['rejection']>();
    for (const { mutationId, status, error } of results) {
      if (SETTLED_STATUSES.includes(status)) this.acknowledgedIds.add(mutationId);
      else rejections.set(mutationId, error ?? { code: 'rejected', message: `Status ${status}` });
    }
    if (rejections.size === 0) return 0;

    this.entries = this.entries.map((entry) => ({
      ...entry,
      rejection: rejections.get(entry.mutation.mutationId) ?? entry.rejection,
    }));
    await this.saveEntries(this.listRejected());
    return rejections.size;
  }

  async removeAcknowledged(): Promise<void> {
    await this.removeEntries(
      this.entries.filter((entry) => this.acknowledgedIds.has(entry.mutation.mutationId)),
    );
    this.acknowledgedIds.clear();
  }

  /** Removes the rejected mutations of a record and of its descendants. */
  async discardRejected(recordId: string): Promise<void> {
    const discardedIds = new Set([recordId]);
    const rejected = this.listRejected();
    for (const { mutation } of rejected) {
      const isDescendant =
        mutation.operation === 'upsert' &&
        listParentIds(mutation.record).some((id) => discardedIds.has(id));
      if (isDescendant) discardedIds.add(mutation.record.id);
    }
    await this.removeEntries(
      rejected.filter((entry) => discardedIds.has(getRecordId(entry.mutation))),
    );
  }

  private saveEntries(entries: readonly QueueEntry[]): Promise<void> {
    return writeManyJson(
      this.storage,
      entries.map((entry) => [this.keyPrefix + entry.sequence, entry]),
    );
  }

  private async removeEntries(removed: readonly QueueEntry[]): Promise<void> {
    if (removed.length === 0) return;
    await this.storage.removeMany(removed.map((entry) => this.keyPrefix + entry.sequence));
    const removedSet = new Set(removed);
    this.entries = this.entries.filter((entry) => !removedSet.has(entry));
  }
}
