import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createRevisionColumn } from '../../database/columns';
import { users } from '../account/tables';

export const tombstones = pgTable(
  'tombstones',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid('id').notNull(),
    entity: text('entity').notNull(),
    tubId: uuid('tub_id').notNull(),
    revision: createRevisionColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.entity] }),
    index().on(table.userId, table.revision),
  ],
);

export const appliedMutations = pgTable(
  'applied_mutations',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid('mutation_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
