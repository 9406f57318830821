import { isDeepStrictEqual } from 'node:util';
import { eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import {
  CONTENT_TABLES,
  readContentRows,
  type ContentRow,
  type ContentTable,
} from './contentTables';
import type { Content } from './schemas';
import { contentSeeds } from './tables';

/** Leaves room for an editor to insert a row between two seeded rows. */
const POSITION_INTERVAL = 10;

async function seedTable(
  transaction: Transaction,
  contentTable: ContentTable,
  entries: readonly ContentRow[],
): Promise<void> {
  const { table, idColumn } = contentTable;
  const tableName = getTableName(table);
  await transaction.execute(sql`LOCK TABLE ${table} IN EXCLUSIVE MODE`);
  const storedRows = await readContentRows(transaction, contentTable);
  const seeds = await transaction
    .select()
    .from(contentSeeds)
    .where(eq(contentSeeds.tableName, tableName));
  const nullFields = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((field) => [field, null]),
  );

  for (const [index, entry] of entries.entries()) {
    const rowId = String(entry[idColumn.name]);
    const value = { ...entry, position: (index + 1) * POSITION_INTERVAL };
    const storedRow = storedRows.find((row) => row[idColumn.name] === rowId);
    const seededValue = seeds.find((seed) => seed.rowId === rowId)?.value;
    // Both are undefined for a new entry. They differ after an editor's insert, update or delete.
    const isEdited = !isDeepStrictEqual(storedRow, seededValue);
    if (isEdited || isDeepStrictEqual(storedRow, value)) continue;

    const row = { ...nullFields, ...value };
    await transaction.insert(table).values(row).onConflictDoUpdate({ target: idColumn, set: row });
    await transaction
      .insert(contentSeeds)
      .values({ tableName, rowId, value })
      .onConflictDoUpdate({ target: [contentSeeds.tableName, contentSeeds.rowId], set: { value } });
  }
}

/** Inserts new entries and updates changed ones, except the rows that an editor has touched. */
export async function seedContent(transaction: Transaction, content: Content): Promise<void> {
  for (const contentTable of CONTENT_TABLES) {
    await seedTable(transaction, contentTable, content[contentTable.key]);
  }
}
