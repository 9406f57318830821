/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */
import { bigint, pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';
import { doseUnitSchema, parameterSchema, sanitizerSchema } from '../http/fieldSchemas';

export const sanitizerEnum = pgEnum('sanitizer', sanitizerSchema.enum);
export const doseUnitEnum = pgEnum('dose_unit', doseUnitSchema.enum);
export const parameterEnum = pgEnum('parameter', parameterSchema.enum);

export function createTimestampColumn(name: string) {
  return timestamp(name, { withTimezone: true, precision: 3 });
}

export function createRevisionColumn() {
  return bigint('revision', { mode: 'number' }).notNull();
}

/** The columns of every synced record. The primary key is (user_id, id). */
export function createRecordColumns() {
  return {
    userId: uuid('user_id').notNull(),
    id: uuid('id').notNull(),
    revision: createRevisionColumn(),
    updatedAt: createTimestampColumn('updated_at').notNull(),
  };
}
