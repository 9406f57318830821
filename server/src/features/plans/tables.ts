import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createRecordColumns,
  createTimestampColumn,
  doseUnitEnum,
  parameterEnum,
} from '../../database/columns';
import { createChildKeys } from '../../database/constraints';
import { waterTests } from '../water-tests/tables';
import { actionPlanSchema, planStepSchema } from './schemas';

export const planStatusEnum = pgEnum('plan_status', actionPlanSchema.shape.status.enum);
export const planOutcomeEnum = pgEnum('plan_outcome', actionPlanSchema.shape.outcome.enum);
export const stepKindEnum = pgEnum('step_kind', planStepSchema.shape.kind.enum);

export const actionPlans = pgTable(
  'action_plans',
  {
    ...createRecordColumns(),
    tubId: uuid('tub_id').notNull(),
    testId: uuid('test_id').notNull(),
    status: planStatusEnum('status').notNull(),
    outcome: planOutcomeEnum('outcome').notNull(),
    createdAt: createTimestampColumn('created_at').notNull(),
  },
  (table) => [
    ...createChildKeys(table, table.testId, waterTests),
    index().on(table.testId, table.userId),
    index().on(table.tubId, table.userId, table.createdAt, table.id),
  ],
);

export const planSteps = pgTable(
  'plan_steps',
  {
    ...createRecordColumns(),
    tubId: uuid('tub_id').notNull(),
    planId: uuid('plan_id').notNull(),
    order: integer('step_order').notNull(),
    kind: stepKindEnum('kind').notNull(),
    title: text('title').notNull(),
    instruction: text('instruction').notNull(),
    productId: text('product_id'),
    amount: doublePrecision('amount'),
    unit: doseUnitEnum('unit'),
    parameter: parameterEnum('parameter'),
    fromValue: doublePrecision('from_value'),
    toValue: doublePrecision('to_value'),
    waitMinutes: integer('wait_minutes').notNull(),
    done: boolean('done').notNull(),
    doneAt: createTimestampColumn('done_at'),
    createdAt: createTimestampColumn('created_at').notNull(),
  },
  (table) => [
    ...createChildKeys(table, table.planId, actionPlans),
    index().on(table.planId, table.userId),
  ],
);
