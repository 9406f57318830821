import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { doseUnitEnum, parameterEnum, sanitizerEnum } from '../../database/columns';
import { checkColumn } from '../../database/constraints';
import { careStepSchema, careTaskSchema } from './careSchemas';
import { productSchema } from './catalogueSchemas';
import { tubConditionSchema } from './instructionSchemas';

const ID_FORMAT = `~ '^[a-z0-9-]{1,64}$'`;

export const productKindEnum = pgEnum('product_kind', productSchema.shape.kind.enum);
export const holdRuleEnum = pgEnum('hold_rule', careStepSchema.shape.holdRules.element.enum);
export const frequencyEnum = pgEnum('frequency', careTaskSchema.shape.frequency.enum);
export const tubDateEnum = pgEnum('tub_date', careTaskSchema.shape.resetsDate.unwrap().enum);
export const tubConditionEnum = pgEnum('tub_condition', tubConditionSchema.enum);

export const parameterRanges = pgTable(
  'parameter_ranges',
  {
    parameter: parameterEnum('parameter').primaryKey(),
    position: integer('position').notNull(),
    min: doublePrecision('min').notNull(),
    max: doublePrecision('max').notNull(),
    idealLow: doublePrecision('ideal_low').notNull(),
    idealHigh: doublePrecision('ideal_high').notNull(),
    unit: text('unit').notNull(),
    description: text('description').notNull(),
    swatchValues: doublePrecision('swatch_values').array().notNull(),
  },
  () => [
    check(
      'parameter_ranges_order_check',
      sql`min <= ideal_low AND ideal_low < ideal_high AND ideal_high <= max`,
    ),
  ],
);

export const products = pgTable(
  'products',
  {
    id: text('id').primaryKey(),
    position: integer('position').notNull(),
    name: text('name').notNull(),
    kind: productKindEnum('kind').notNull(),
    sanitizer: sanitizerEnum('sanitizer'),
    ingredient: text('ingredient').notNull(),
    purpose: text('purpose').notNull(),
    usage: text('usage').notNull(),
    safety: text('safety').notNull(),
    doseAmount: doublePrecision('dose_amount').notNull(),
    doseUnit: doseUnitEnum('dose_unit').notNull(),
    doseBasisLitres: doublePrecision('dose_basis_litres').notNull(),
    effectPerDose: doublePrecision('effect_per_dose'),
    effectParameter: parameterEnum('effect_parameter'),
    measureName: text('measure_name'),
    measureAmount: doublePrecision('measure_amount'),
    waitMinutes: integer('wait_minutes').notNull(),
  },
  (table) => [
    checkColumn(table.id, ID_FORMAT),
    checkColumn(table.doseAmount, '> 0'),
    checkColumn(table.doseBasisLitres, '> 0'),
    checkColumn(table.effectPerDose, '<> 0'),
    checkColumn(table.measureAmount, '> 0'),
    checkColumn(table.waitMinutes, 'BETWEEN 0 AND 10080'),
    check('products_effect_pair_check', sql`num_nulls(effect_per_dose, effect_parameter) <> 1`),
    check('products_measure_pair_check', sql`num_nulls(measure_name, measure_amount) <> 1`),
  ],
);

export const guides = pgTable(
  'guides',
  {
    id: text('id').primaryKey(),
    position: integer('position').notNull(),
    title: text('title').notNull(),
    summary: text('summary').notNull(),
    illustration: text('illustration').notNull(),
    minutes: integer('minutes').notNull(),
    minutesPerFilter: integer('minutes_per_filter'),
    supplies: text('supplies').array().notNull(),
    steps: jsonb('steps').notNull(),
    resetsDate: tubDateEnum('resets_date'),
  },
  (table) => [
    checkColumn(table.id, ID_FORMAT),
    checkColumn(table.minutes, '> 0'),
    checkColumn(table.minutesPerFilter, '> 0'),
    check('guides_steps_check', sql`jsonb_array_length(steps) > 0`),
  ],
);

export const problemGuides = pgTable(
  'problem_guides',
  {
    id: text('id').primaryKey(),
    position: integer('position').notNull(),
    title: text('title').notNull(),
    summary: text('summary').notNull(),
    illustration: text('illustration').notNull(),
    openingStep: jsonb('opening_step'),
    medicalNote: text('medical_note'),
    nodes: jsonb('nodes').notNull(),
  },
  (table) => [
    checkColumn(table.id, ID_FORMAT),
    check('problem_guides_nodes_check', sql`jsonb_array_length(nodes) > 0`),
  ],
);

export const careSteps = pgTable(
  'care_steps',
  {
    id: text('id').primaryKey(),
    position: integer('position').notNull(),
    title: text('title').notNull(),
    summary: text('summary').notNull(),
    steps: text('steps').array().notNull(),
    productId: text('product_id').references(() => products.id),
    holdRules: holdRuleEnum('hold_rules').array().notNull(),
  },
  (table) => [checkColumn(table.id, ID_FORMAT)],
);

export const careTasks = pgTable(
  'care_tasks',
  {
    id: text('id').primaryKey(),
    position: integer('position').notNull(),
    title: text('title').notNull(),
    frequency: frequencyEnum('frequency').notNull(),
    minutes: integer('minutes').notNull(),
    minutesPerFilter: integer('minutes_per_filter'),
    steps: text('steps').array().notNull(),
    condition: tubConditionEnum('condition'),
    guideId: text('guide_id').references(() => guides.id),
    opensNewTest: boolean('opens_new_test'),
    resetsDate: tubDateEnum('resets_date'),
  },
  (table) => [
    checkColumn(table.id, ID_FORMAT),
    checkColumn(table.minutes, '> 0'),
    checkColumn(table.minutesPerFilter, '> 0'),
  ],
);

/** The last seeded value of each content row. A row that differs from it has been edited. */
export const contentSeeds = pgTable(
  'content_seeds',
  {
    tableName: text('table_name').notNull(),
    rowId: text('row_id').notNull(),
    value: jsonb('value').notNull(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.rowId] })],
);

/** One row, whose version a trigger replaces after every write to a content table. */
export const contentVersion = pgTable('content_version', {
  version: uuid('version').notNull().defaultRandom(),
});

/** One row: the last valid content, which is served while the content tables are invalid. */
export const publishedContent = pgTable('published_content', {
  id: integer('id').primaryKey().default(1),
  json: text('json').notNull(),
});
