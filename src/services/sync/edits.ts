import type { Deletion, Draft, Edit, Entity, RecordByEntity } from './types';

export function createUpsert<Name extends Entity>(
  entity: Name,
  record: Draft<RecordByEntity[Name]>,
): Edit {
  return { operation: 'upsert', entity, record } as Edit;
}

export function createDeletion(entity: Deletion['entity'], id: string, tubId: string): Deletion {
  return { operation: 'delete', entity, id, tubId };
}

export function getRecordId(edit: Edit): string {
  return edit.operation === 'delete' ? edit.id : edit.record.id;
}

/** Returns the ids of the records whose deletion also deletes `record`. */
export function listParentIds(record: {
  id: string;
  tubId?: string;
  testId?: string;
  planId?: string;
}): string[] {
  return [record.tubId, record.testId, record.planId].filter((id) => id !== undefined);
}
