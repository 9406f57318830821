import type { Tub } from '@/domain/types';
import { createDeletion, getRecordId, listParentIds } from '@/services/sync/edits';
import type {
  Change,
  Deletion,
  Entity,
  RecordByEntity,
  TubField,
  Upsert,
} from '@/services/sync/types';
import { tubFieldSchema } from '../../server/src/features/tubs/schemas';
import { HttpError } from '../../server/src/http/HttpError';

export type Write = Change & { changedFields?: TubField[] };

interface Row {
  revision: number;
  /** A deletion is the tombstone of the record. */
  change: Change;
}

/** One user's records, under the write rules of the real server. */
export class RecordStore {
  private readonly rowsById = new Map<string, Row>();
  /** Keyed by `${tubId}/${field}`. */
  private readonly tubFieldStamps = new Map<string, string>();
  private revision = 0;

  listRecords<Name extends Entity>(entity: Name): RecordByEntity[Name][] {
    return [...this.rowsById.values()].flatMap(({ change }) =>
      change.operation === 'upsert' && change.entity === entity
        ? [change.record as RecordByEntity[Name]]
        : [],
    );
  }

  listChanges(
    cursor: number,
    pageSize: number,
  ): { changes: Change[]; cursor: number; hasMore: boolean } {
    const newerRows = [...this.rowsById.values()]
      .filter(({ revision }) => revision > cursor)
      .sort((first, second) => first.revision - second.revision);
    const page = newerRows.slice(0, pageSize);
    return {
      changes: page.map(({ change }) => change),
      cursor: page.at(-1)?.revision ?? cursor,
      hasMore: newerRows.length > pageSize,
    };
  }

  /** Stores `change` without applying any rule. */
  saveChange(change: Change): void {
    this.revision += 1;
    this.rowsById.set(getRecordId(change), { revision: this.revision, change });
  }

  /** Throws 410 when the record or a parent is deleted, and 404 when a parent is unknown. */
  applyWrite(write: Write): void {
    if (write.operation === 'delete') return this.deleteRecord(write);

    const parentIds = listParentIds(write.record);
    if ([write.record.id, ...parentIds].some((id) => this.isDeleted(id))) {
      throw new HttpError('deleted', 'The record or its parent is deleted');
    }
    if (parentIds.some((id) => !this.rowsById.has(id)))
      throw new HttpError('not_found', 'No such record or route');

    const updatedAt = new Date(
      Math.min(Date.parse(write.record.updatedAt), Date.now()),
    ).toISOString();
    if (write.entity === 'tubs') {
      return this.mergeTub({ ...write.record, updatedAt }, write.changedFields);
    }
    const stored = this.findUpsert(write.record.id);
    if (stored && stored.record.updatedAt > updatedAt) return;
    const record = { ...write.record, updatedAt };
    this.saveChange({ operation: 'upsert', entity: write.entity, record } as Upsert);
  }

  private isDeleted(id: string): boolean {
    return this.rowsById.get(id)?.change.operation === 'delete';
  }

  private findUpsert(id: string): Upsert | undefined {
    const change = this.rowsById.get(id)?.change;
    return change?.operation === 'upsert' ? change : undefined;
  }

  private mergeTub(tub: Tub, changedFields: TubField[] | undefined): void {
    const stored = this.findUpsert(tub.id)?.record as Tub | undefined;
    const winningFields = ((stored && changedFields) ?? tubFieldSchema.options).filter(
      (field) => (this.tubFieldStamps.get(`${tub.id}/${field}`) ?? '') <= tub.updatedAt,
    );
    winningFields.forEach((field) => this.tubFieldStamps.set(`${tub.id}/${field}`, tub.updatedAt));
    const record = {
      ...(stored ?? tub),
      ...Object.fromEntries(winningFields.map((field) => [field, tub[field]])),
      updatedAt: stored && stored.updatedAt > tub.updatedAt ? stored.updatedAt : tub.updatedAt,
    };
    this.saveChange({ operation: 'upsert', entity: 'tubs', record });
  }

  private deleteRecord({ entity, id, tubId }: Deletion): void {
    if (this.isDeleted(id)) return;
    this.saveChange(createDeletion(entity, id, tubId));
    for (const { change } of this.rowsById.values()) {
      if (change.operation === 'delete' || change.entity === 'settings') continue;
      if (listParentIds(change.record).includes(id)) {
        this.deleteRecord(createDeletion(change.entity, change.record.id, tubId));
      }
    }
  }
}
