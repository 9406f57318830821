import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../account/tables';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: createTimestampColumn('last_used_at').notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: createTimestampColumn('expires_at').notNull(),
});

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
