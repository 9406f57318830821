import { getTableName, sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  primaryKey,
  type CheckBuilder,
  type ExtraConfigColumn,
  type PgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

/** Names the constraint after the column, so that a violation tells an editor what to correct. */
export function checkColumn(column: PgColumn, condition: string): CheckBuilder {
  const name = `${getTableName(column.table)}_${column.name}_check`;
  return check(name, sql`${column} ${sql.raw(condition)}`);
}

/** The keys of a synced record that is deleted with `parent`. */
export function createChildKeys(
  table: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>,
  parentIdColumn: PgColumn,
  parent: Record<'userId' | 'id', PgColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
    foreignKey({
      name: `${getTableName(parentIdColumn.table)}_${parentIdColumn.name}_fk`,
      columns: [table.userId, parentIdColumn],
      foreignColumns: [parent.userId, parent.id],
    }).onDelete('cascade'),
  ];
}
