import {
  boolean,
  foreignKey,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createRecordColumns,
  createRevisionColumn,
  createTimestampColumn,
} from '../../database/columns';
import { checkColumn } from '../../database/constraints';
import { unitsSchema } from './schemas';

export const unitsEnum = pgEnum('units', unitsSchema.enum);

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  /** The last revision that a write of this user has taken. */
  revision: createRevisionColumn(),
  createdAt: createTimestampColumn('created_at').notNull().defaultNow(),
});

export const settings = pgTable(
  'settings',
  {
    ...createRecordColumns(),
    displayName: text('display_name'),
    region: text('region'),
    units: unitsEnum('units').notNull(),
    remindersOn: boolean('reminders_on').notNull(),
    reminderDay: integer('reminder_day').notNull(),
    reminderTime: text('reminder_time').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    foreignKey({ columns: [table.userId], foreignColumns: [users.id] }).onDelete('cascade'),
    checkColumn(table.id, '= user_id'),
    checkColumn(table.reminderDay, 'BETWEEN 0 AND 6'),
  ],
);

export type UserRow = typeof users.$inferSelect;
