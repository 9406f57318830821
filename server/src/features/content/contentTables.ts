import { asc } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../database/connection';
import type { Content } from './schemas';
import { careSteps, careTasks, guides, parameterRanges, problemGuides, products } from './tables';

export type ContentRow = Record<string, unknown>;

export interface ContentTable {
  key: keyof Content;
  table: PgTable & { position: PgColumn };
  /** The primary key. Its column name is also its field name. */
  idColumn: PgColumn;
}

/** Referenced tables precede the tables that refer to them. */
export const CONTENT_TABLES: readonly ContentTable[] = [
  { key: 'parameterRanges', table: parameterRanges, idColumn: parameterRanges.parameter },
  { key: 'products', table: products, idColumn: products.id },
  { key: 'guides', table: guides, idColumn: guides.id },
  { key: 'problemGuides', table: problemGuides, idColumn: problemGuides.id },
  { key: 'careSteps', table: careSteps, idColumn: careSteps.id },
  { key: 'careTasks', table: careTasks, idColumn: careTasks.id },
];

/** Returns the rows in display order, without their null fields. */
export async function readContentRows(
  transaction: Transaction,
  { table, idColumn }: ContentTable,
): Promise<ContentRow[]> {
  const rows = await transaction.select().from(table).orderBy(asc(table.position), asc(idColumn));
  return rows.map((row) =>
    Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)),
  );
}
