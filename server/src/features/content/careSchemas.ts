import { z } from 'zod';
import { contentIdSchema } from '../../http/fieldSchemas';
import { instructionStepSchema, tubConditionSchema } from './instructionSchemas';

export const careStepSchema = z
  .object({
    id: contentIdSchema,
    title: z.string(),
    summary: z.string(),
    steps: z.array(z.string()),
    productId: contentIdSchema
      .optional()
      .meta({ description: 'Absent for the step that tests and balances the water.' }),
    holdRules: z.array(z.enum(['sanitizerHigh', 'addedRecently', 'recentShock'])),
  })
  .meta({ id: 'CareStep' });

export const careTaskSchema = z
  .object({
    id: contentIdSchema,
    title: z.string(),
    frequency: z.enum(['weekly', 'monthly', 'quarterly']),
    minutes: z.int().positive(),
    minutesPerFilter: z.int().positive().optional(),
    steps: z.array(z.string()),
    condition: tubConditionSchema.optional(),
    guideId: contentIdSchema.optional(),
    opensNewTest: z.boolean().optional(),
    resetsDate: z.enum(['lastFilterCleanDate', 'fillDate']).optional(),
  })
  .meta({ id: 'CareTask' });

export const guideSchema = z
  .object({
    id: contentIdSchema,
    title: z.string(),
    summary: z.string(),
    illustration: z.string(),
    minutes: z.int().positive(),
    minutesPerFilter: z.int().positive().optional(),
    supplies: z.array(z.string()),
    steps: z.array(instructionStepSchema).min(1),
    resetsDate: z.enum(['lastFilterCleanDate', 'fillDate']).optional(),
  })
  .meta({ id: 'Guide' });
