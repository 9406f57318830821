import { getRecordId, listParentIds } from './edits';
import type { QueueEntry } from './types';

/** The status of a mutation whose parent the server does not hold. */
const MISSING_PARENT_STATUS = 404;

function hasParentIn({ mutation }: QueueEntry, recordIds: ReadonlySet<string>): boolean {
  return (
    mutation.operation === 'upsert' &&
    listParentIds(mutation.record).some((id) => recordIds.has(id))
  );
}

/** True when `entry` was rejected only because one of `parentIds` had not reached the server. */
function isOrphanOf(entry: QueueEntry, parentIds: ReadonlySet<string>): boolean {
  return entry.rejection?.status === MISSING_PARENT_STATUS && hasParentIn(entry, parentIds);
}

/** Returns the rejected entries of `recordIds` and, recursively, their orphans. */
export function listRejectedWithOrphans(
  entries: readonly QueueEntry[],
  recordIds: Iterable<string>,
): QueueEntry[] {
  const matchedIds = new Set(recordIds);
  // One pass is enough, because a parent is queued before its children.
  return entries.filter((entry) => {
    const recordId = getRecordId(entry.mutation);
    if (isOrphanOf(entry, matchedIds)) matchedIds.add(recordId);
    return entry.rejection !== undefined && matchedIds.has(recordId);
  });
}

/**
 * Returns the rejections that the user must correct or discard: one for each record, without the
 * records that have a later edit queued and without the orphans of another queued record.
 */
export function listUnresolvedRejections(entries: readonly QueueEntry[]): QueueEntry[] {
  const lastEntries = new Map(entries.map((entry) => [getRecordId(entry.mutation), entry]));
  const queuedIds = new Set(lastEntries.keys());
  return [...lastEntries.values()].filter(
    (entry) => entry.rejection && !isOrphanOf(entry, queuedIds),
  );
}

interface RejectionUpdates {
  /** Replaced by a later edit of the whole record, or belonging to a deleted record. */
  obsolete: QueueEntry[];
  /** Orphans whose parent has now reached the server. */
  retryable: QueueEntry[];
}

/** Returns what the `accepted` entries and the `deletedIds` change about earlier rejections. */
export function findRejectionUpdates(
  entries: readonly QueueEntry[],
  accepted: readonly QueueEntry[],
  deletedIds: ReadonlySet<string>,
): RejectionUpdates {
  const isReplaced = (entry: QueueEntry): boolean =>
    accepted.some(
      ({ sequence, mutation }) =>
        sequence > entry.sequence &&
        getRecordId(mutation) === getRecordId(entry.mutation) &&
        !('changedFields' in mutation && mutation.changedFields),
    );
  const rejected = entries.filter((entry) => entry.rejection);
  const deleted = new Set(listRejectedWithOrphans(rejected, deletedIds));
  const obsolete = rejected.filter(
    (entry) => deleted.has(entry) || hasParentIn(entry, deletedIds) || isReplaced(entry),
  );
  const acceptedIds = new Set(accepted.map(({ mutation }) => getRecordId(mutation)));
  const retryable = rejected.filter(
    (entry) => !obsolete.includes(entry) && isOrphanOf(entry, acceptedIds),
  );
  return { obsolete, retryable };
}
