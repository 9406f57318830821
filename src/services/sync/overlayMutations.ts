import type { Tub } from '@/domain/types';
import { listParentIds } from './edits';
import type { Entity, Mutation, RecordByEntity, SyncedRecord } from './types';

type UpsertMutation = Extract<Mutation, { operation: 'upsert' }>;

function mergeRecord(current: SyncedRecord | undefined, mutation: UpsertMutation): SyncedRecord {
  if (!current || mutation.entity !== 'tubs' || !mutation.changedFields) return mutation.record;
  const { record, changedFields } = mutation;
  const changedValues = Object.fromEntries(changedFields.map((field) => [field, record[field]]));
  const updatedAt = record.updatedAt > current.updatedAt ? record.updatedAt : current.updatedAt;
  return { ...(current as Tub), ...changedValues, updatedAt };
}

/**
 * Returns `confirmed` with the queued upserts of `entity` applied and deleted records removed.
 * Adds each removed id to `deletedIds`, so call it for parents before their children.
 */
export function overlayMutations<Name extends Entity>(
  entity: Name,
  confirmed: RecordByEntity[Name][],
  mutations: readonly Mutation[],
  deletedIds: Set<string>,
): RecordByEntity[Name][] {
  const upserts = mutations.filter(
    (mutation): mutation is UpsertMutation =>
      mutation.operation === 'upsert' && mutation.entity === entity,
  );
  if (upserts.length === 0 && deletedIds.size === 0) return confirmed;

  const recordsById = new Map<string, SyncedRecord>(confirmed.map((record) => [record.id, record]));
  for (const upsert of upserts) {
    recordsById.set(upsert.record.id, mergeRecord(recordsById.get(upsert.record.id), upsert));
  }
  for (const record of recordsById.values()) {
    if ([record.id, ...listParentIds(record)].some((id) => deletedIds.has(id))) {
      recordsById.delete(record.id);
      deletedIds.add(record.id);
    }
  }
  return [...recordsById.values()] as RecordByEntity[Name][];
}
