import type { PgTable } from 'drizzle-orm/pg-core';
import { settings } from '../account/tables';
import { taskCompletions } from '../completions/tables';
import { doseRecords } from '../doses/tables';
import { actionPlans, planSteps } from '../plans/tables';
import { tubs } from '../tubs/tables';
import { waterTests } from '../water-tests/tables';
import type { Entity, UpsertMutation } from './schemas';

type ParentField = 'tubId' | 'testId' | 'planId';

interface EntityDefinition {
  table: PgTable;
  /** The record whose deletion cascades to this one. */
  parent?: { entity: Entity; field: ParentField };
}

export const ENTITIES: Record<Entity, EntityDefinition> = {
  settings: { table: settings },
  tubs: { table: tubs },
  tests: { table: waterTests, parent: { entity: 'tubs', field: 'tubId' } },
  plans: { table: actionPlans, parent: { entity: 'tests', field: 'testId' } },
  steps: { table: planSteps, parent: { entity: 'plans', field: 'planId' } },
  completions: { table: taskCompletions, parent: { entity: 'tubs', field: 'tubId' } },
  doses: { table: doseRecords, parent: { entity: 'tubs', field: 'tubId' } },
};

/** Parents precede their children. */
export const ENTITY_NAMES = Object.keys(ENTITIES) as Entity[];

export interface RecordReference {
  entity: Entity;
  id: string;
}

/** What the write rules need to know about a record. */
export interface RecordVersion extends RecordReference {
  /** Equals `id` for an entity without a parent. */
  tubId: string;
  parentId?: string;
  updatedAt: string;
}

export function formatRecordKey({ entity, id }: RecordReference): string {
  return `${entity}/${id}`;
}

export function getVersion({ entity, record }: UpsertMutation): RecordVersion {
  const { parent } = ENTITIES[entity];
  const ids: { id: string } & Partial<Record<ParentField, string>> = record;
  return {
    entity,
    id: ids.id,
    tubId: ids.tubId ?? ids.id,
    parentId: parent && ids[parent.field],
    updatedAt: record.updatedAt,
  };
}

export function getParent({ entity, parentId }: RecordVersion): RecordReference | undefined {
  const { parent } = ENTITIES[entity];
  return parent && parentId ? { entity: parent.entity, id: parentId } : undefined;
}

/** Returns the record itself, its parent and its tub. */
export function listLineage(version: RecordVersion): RecordReference[] {
  const parent = getParent(version);
  return parent ? [version, parent, { entity: 'tubs', id: version.tubId }] : [version];
}
