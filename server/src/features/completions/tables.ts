import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createRecordColumns, createTimestampColumn } from '../../database/columns';
import { createChildKeys } from '../../database/constraints';
import { tubs } from '../tubs/tables';

export const taskCompletions = pgTable(
  'task_completions',
  {
    ...createRecordColumns(),
    tubId: uuid('tub_id').notNull(),
    taskId: text('task_id').notNull(),
    weekStart: date('week_start').notNull(),
    completedAt: createTimestampColumn('completed_at'),
  },
  (table) => [
    ...createChildKeys(table, table.tubId, tubs),
    index().on(table.tubId, table.userId, table.weekStart, table.id),
  ],
);
