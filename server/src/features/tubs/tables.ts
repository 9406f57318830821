import {
  date,
  doublePrecision,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { createRecordColumns, createTimestampColumn, sanitizerEnum } from '../../database/columns';
import { checkColumn } from '../../database/constraints';
import { users } from '../account/tables';

export const tubs = pgTable(
  'tubs',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    volumeLitres: doublePrecision('volume_litres').notNull(),
    sanitizer: sanitizerEnum('sanitizer').notNull(),
    seats: integer('seats'),
    filterCount: integer('filter_count').notNull(),
    fillDate: date('fill_date').notNull(),
    refilledAt: createTimestampColumn('refilled_at'),
    lastFilterCleanDate: date('last_filter_clean_date'),
    region: text('region'),
    createdAt: createTimestampColumn('created_at').notNull(),
    /** The updatedAt of the last write to each field. */
    fieldUpdatedAt: jsonb('field_updated_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    foreignKey({ columns: [table.userId], foreignColumns: [users.id] }).onDelete('cascade'),
    checkColumn(table.volumeLitres, 'BETWEEN 200 AND 5000'),
    checkColumn(table.filterCount, 'BETWEEN 1 AND 4'),
  ],
);
