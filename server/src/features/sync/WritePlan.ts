import { HttpError } from '../../http/HttpError';
import { mergeTub, type StoredTub } from '../tubs/mergeTub';
import {
  ENTITIES,
  formatRecordKey,
  getParent,
  getVersion,
  listLineage,
  type RecordReference,
  type RecordVersion,
} from './entities';
import type { WriteState } from './loadWriteState';
import type { Entity, Mutation, UpsertMutation } from './schemas';

const MAX_TUB_COUNT = 50;

type Deletion = RecordReference & { tubId: string };
type Revised<Value> = Value & { revision: number };

interface Upsert {
  entity: Entity;
  record: object;
  /** Stored with a tub, and not part of its record. */
  fieldUpdatedAt?: StoredTub['fieldUpdatedAt'];
}

/** Applies mutations in memory, in order, and collects the rows that one statement then stores. */
export class WritePlan {
  /** The highest revision taken so far. */
  revision: number;
  readonly newMutationIds: string[] = [];
  readonly tombstones: Revised<Deletion>[] = [];
  readonly rejections = new Map<Mutation, HttpError>();

  private readonly upsertsByKey = new Map<string, Revised<Upsert>>();
  private readonly versionsByKey = new Map<string, RecordVersion>();
  private readonly childrenByParentKey = new Map<string, Deletion[]>();
  private readonly deletedKeys: Set<string>;
  private readonly appliedMutationIds: Set<string>;
  private readonly tubsById: Map<string, StoredTub>;

  constructor(readonly state: WriteState) {
    this.revision = state.revision;
    this.deletedKeys = new Set(state.deleted.map(formatRecordKey));
    this.appliedMutationIds = new Set(state.appliedMutationIds);
    this.tubsById = new Map(state.tubs.map((tub) => [tub.id, tub]));
    state.versions.forEach((version) => this.setVersion(version));
  }

  listRows(entity: Entity): object[] {
    return [...this.upsertsByKey.values()]
      .filter((upsert) => upsert.entity === entity)
      .map(({ record, fieldUpdatedAt, revision }) => ({ revision, fieldUpdatedAt, ...record }));
  }

  /** Returns the rows and tombstones in the shape and order of a pull. */
  listChanges(): object[] {
    return [...this.upsertsByKey.values(), ...this.tombstones]
      .sort((first, second) => first.revision - second.revision)
      .map((write) =>
        'record' in write
          ? { operation: 'upsert', entity: write.entity, record: write.record }
          : { operation: 'delete', entity: write.entity, id: write.id, tubId: write.tubId },
      );
  }

  applyMutation(mutation: Mutation): void {
    if (this.appliedMutationIds.has(mutation.mutationId)) return;

    if (mutation.operation === 'delete') {
      const { entity, id, tubId } = this.versionsByKey.get(formatRecordKey(mutation)) ?? mutation;
      this.deleteRecord({ entity, id, tubId: entity === 'tubs' ? id : tubId });
    } else {
      const rejection = this.applyUpsert(mutation);
      if (rejection) {
        this.rejections.set(mutation, rejection);
        return;
      }
    }
    this.appliedMutationIds.add(mutation.mutationId);
    this.newMutationIds.push(mutation.mutationId);
  }

  /** Returns the reason when `mutation` is rejected. */
  private applyUpsert(mutation: UpsertMutation): HttpError | undefined {
    const { now } = this.state;
    const updatedAt = mutation.record.updatedAt > now ? now : mutation.record.updatedAt;
    const version = { ...getVersion(mutation), updatedAt };
    const key = formatRecordKey(version);
    const stored = this.versionsByKey.get(key);
    const rejection = stored ? this.checkUpdate(stored, version) : this.admitRecord(version);
    if (rejection) return rejection;

    if (mutation.entity === 'tubs') {
      const incoming = { ...mutation.record, updatedAt };
      const merged = mergeTub(this.tubsById.get(version.id), incoming, mutation.changedFields);
      if (!merged) return undefined;
      this.tubsById.set(merged.id, merged);
      const { fieldUpdatedAt, ...tub } = merged;
      this.writeRow(version, tub, fieldUpdatedAt);
    } else if (!stored || updatedAt >= stored.updatedAt) {
      this.writeRow(version, { ...mutation.record, updatedAt });
    }
    return undefined;
  }

  private checkUpdate(stored: RecordVersion, incoming: RecordVersion): HttpError | undefined {
    if (stored.tubId === incoming.tubId && stored.parentId === incoming.parentId) return undefined;
    const field = stored.tubId === incoming.tubId ? ENTITIES[stored.entity].parent?.field : 'tubId';
    return new HttpError('parent_mismatch', `${field}: Differs from the stored record`, { field });
  }

  /** Decides whether a record that is not stored may be inserted. */
  private admitRecord(version: RecordVersion): HttpError | undefined {
    const parent = getParent(version);
    if (
      listLineage(version).some((reference) => this.deletedKeys.has(formatRecordKey(reference)))
    ) {
      // The tombstone gives the children of this record the same result.
      this.deleteRecord(version);
      return new HttpError('deleted', 'The record or its parent is deleted');
    }
    if (version.entity === 'settings') {
      return new HttpError('not_found', 'id: Expected the id of the user', { field: 'id' });
    }
    if (version.entity === 'tubs' && this.tubsById.size >= MAX_TUB_COUNT) {
      return new HttpError('limit_exceeded', `An account holds at most ${MAX_TUB_COUNT} tubs`);
    }
    if (parent && this.versionsByKey.get(formatRecordKey(parent))?.tubId !== version.tubId) {
      const field = ENTITIES[version.entity].parent?.field;
      return new HttpError('not_found', `${field}: No such record in tub ${version.tubId}`, {
        field,
      });
    }
    return undefined;
  }

  private writeRow(
    version: RecordVersion,
    record: object,
    fieldUpdatedAt?: Upsert['fieldUpdatedAt'],
  ): void {
    this.revision += 1;
    this.setVersion(version);
    this.upsertsByKey.set(formatRecordKey(version), {
      entity: version.entity,
      record,
      fieldUpdatedAt,
      revision: this.revision,
    });
  }

  private setVersion(version: RecordVersion): void {
    this.versionsByKey.set(formatRecordKey(version), version);
    const parent = getParent(version);
    if (!parent) return;
    const siblings = this.childrenByParentKey.get(formatRecordKey(parent)) ?? [];
    siblings.push(version);
    this.childrenByParentKey.set(formatRecordKey(parent), siblings);
  }

  private deleteRecord({ entity, id, tubId }: Deletion): void {
    const key = formatRecordKey({ entity, id });
    if (this.deletedKeys.has(key)) return;
    this.deletedKeys.add(key);
    this.versionsByKey.delete(key);
    this.upsertsByKey.delete(key);
    if (entity === 'tubs') this.tubsById.delete(id);

    this.revision += 1;
    this.tombstones.push({ entity, id, tubId, revision: this.revision });
    this.childrenByParentKey.get(key)?.forEach((child) => this.deleteRecord(child));
  }
}
