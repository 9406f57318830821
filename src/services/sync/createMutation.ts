import type { Tub } from '@/domain/types';
import type { Draft, Edit, Mutation, Snapshot, SyncedRecord, TubField } from './types';

type UpsertEdit = Extract<Edit, { operation: 'upsert' }>;

const TUB_FIELDS: readonly TubField[] = [
  'name',
  'volumeLitres',
  'sanitizer',
  'seats',
  'filterCount',
  'fillDate',
  'refilledAt',
  'lastFilterCleanDate',
  'region',
];

function findCurrentRecord(
  { entity, record }: UpsertEdit,
  snapshot: Snapshot,
): SyncedRecord | undefined {
  if (entity === 'settings') return snapshot.settings;
  const candidates =
    entity === 'tubs' ? snapshot.tubs : snapshot.recordsByTubId[record.tubId]?.[entity];
  return candidates?.find((candidate) => candidate.id === record.id);
}

/** Returns undefined, which means all fields, for a new tub or one whose last edit was rejected. */
function listChangedFields(tub: Draft<Tub>, snapshot: Snapshot): TubField[] | undefined {
  const current = snapshot.tubs.find(({ id }) => id === tub.id);
  const wasRejected = snapshot.rejectedEntries.some(
    ({ mutation }) => mutation.operation === 'upsert' && mutation.record.id === tub.id,
  );
  if (!current || wasRejected) return undefined;

  const changedFields = TUB_FIELDS.filter((field) => tub[field] !== current[field]);
  // Both fields describe one refill, so they must win or lose together.
  const isRefill = changedFields.includes('fillDate') || changedFields.includes('refilledAt');
  return isRefill
    ? [...new Set<TubField>([...changedFields, 'fillDate', 'refilledAt'])]
    : changedFields;
}

/** Stamps `edit` later than the version it replaces, even when `serverNowMs` is earlier. */
export function createMutation(
  edit: Edit,
  snapshot: Snapshot,
  mutationId: string,
  serverNowMs: number,
): Mutation {
  if (edit.operation === 'delete') return { ...edit, mutationId };

  const current = findCurrentRecord(edit, snapshot);
  const earliestMs = current ? Date.parse(current.updatedAt) + 1 : 0;
  const record = {
    ...edit.record,
    updatedAt: new Date(Math.max(serverNowMs, earliestMs)).toISOString(),
  };
  const tubFields =
    edit.entity === 'tubs' ? { changedFields: listChangedFields(edit.record, snapshot) } : {};
  return { ...edit, ...tubFields, record, mutationId } as Mutation;
}
