import { doublePrecision, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createRecordColumns, createTimestampColumn, doseUnitEnum } from '../../database/columns';
import { createChildKeys } from '../../database/constraints';
import { tubs } from '../tubs/tables';
import { doseRecordSchema } from './schemas';

export const doseSourceEnum = pgEnum('dose_source', doseRecordSchema.shape.source.enum);

export const doseRecords = pgTable(
  'dose_records',
  {
    ...createRecordColumns(),
    tubId: uuid('tub_id').notNull(),
    productId: text('product_id').notNull(),
    amount: doublePrecision('amount').notNull(),
    unit: doseUnitEnum('unit').notNull(),
    source: doseSourceEnum('source').notNull(),
    waitMinutes: integer('wait_minutes').notNull(),
    addedAt: createTimestampColumn('added_at').notNull(),
    withdrawnAt: createTimestampColumn('withdrawn_at'),
  },
  (table) => [
    ...createChildKeys(table, table.tubId, tubs),
    index().on(table.tubId, table.userId, table.addedAt, table.id),
  ],
);
