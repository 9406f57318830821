import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createRecordColumns, createTimestampColumn } from '../../database/columns';
import { createChildKeys } from '../../database/constraints';
import { tubs } from '../tubs/tables';

export const waterTests = pgTable(
  'water_tests',
  {
    ...createRecordColumns(),
    tubId: uuid('tub_id').notNull(),
    testedAt: createTimestampColumn('tested_at').notNull(),
    ph: doublePrecision('ph'),
    totalAlkalinity: doublePrecision('total_alkalinity'),
    calciumHardness: doublePrecision('calcium_hardness'),
    freeChlorine: doublePrecision('free_chlorine'),
    totalChlorine: doublePrecision('total_chlorine'),
    bromine: doublePrecision('bromine'),
    notes: text('notes'),
  },
  (table) => [
    ...createChildKeys(table, table.tubId, tubs),
    index().on(table.tubId, table.userId, table.testedAt, table.id),
  ],
);
