// SQL fragments derived from the Drizzle tables. None contains request data.
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ENTITIES } from './entities';
import type { Entity } from './schemas';

const INTERNAL_FIELDS = ['userId', 'revision', 'fieldUpdatedAt'];

export function getEntityTableName(entity: Entity): string {
  return getTableName(ENTITIES[entity].table);
}

export function listColumns(entity: Entity): [field: string, column: PgColumn][] {
  return Object.entries(getTableColumns(ENTITIES[entity].table));
}

export function getColumnName(entity: Entity, field: string): string {
  const column = getTableColumns(ENTITIES[entity].table)[field];
  if (!column) throw new Error(`Entity "${entity}" has no field "${field}"`);
  return column.name;
}

export function getTubIdColumnName(entity: Entity): string {
  return ENTITIES[entity].parent ? 'tub_id' : 'id';
}

/** Prints `expression` as `Date.prototype.toISOString` does. */
export function buildIsoTimestamp(expression: string): string {
  return `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A select list that gives the row `alias` the field names and formats of the API. */
export function buildRecordFields(entity: Entity, alias: string): string {
  return listColumns(entity)
    .filter(([field]) => !INTERNAL_FIELDS.includes(field))
    .map(([field, column]) => {
      const value = `${alias}.${column.name}`;
      return `${column.dataType === 'date' ? buildIsoTimestamp(value) : value} AS "${field}"`;
    })
    .join(', ');
}

/** A select list in the shape of `RecordVersion`, for the table aliased `stored`. */
export function buildVersionFields(entity: Entity): string {
  const { parent } = ENTITIES[entity];
  const parentId = parent ? `stored.${getColumnName(entity, parent.field)}` : 'NULL::uuid';
  return `'${entity}' AS entity, stored.id, stored.${getTubIdColumnName(entity)} AS "tubId",
    ${parentId} AS "parentId", ${buildIsoTimestamp('stored.updated_at')} AS "updatedAt"`;
}
