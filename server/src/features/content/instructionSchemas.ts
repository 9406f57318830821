import { z } from 'zod';
import { contentIdSchema, waitMinutesSchema } from '../../http/fieldSchemas';

export const tubConditionSchema = z
  .enum(['chlorine', 'bromine', 'lowVolumePerSeat', 'singleFilter', 'multipleFilters'])
  .meta({ id: 'TubCondition', description: 'Limits a task or step to the tubs that match.' });

export const instructionStepSchema = z
  .object({
    id: contentIdSchema,
    title: z.string(),
    summary: z.string(),
    body: z.string(),
    condition: tubConditionSchema.optional(),
    isSafety: z.boolean().optional(),
    illustration: z.string().optional(),
    productId: contentIdSchema.optional(),
    bromineProductId: contentIdSchema
      .optional()
      .meta({ description: 'Replaces productId for a bromine tub.' }),
    waitMinutes: waitMinutesSchema
      .optional()
      .meta({ description: 'Overrides the waitMinutes of the product.' }),
    guideId: contentIdSchema.optional(),
    problemId: contentIdSchema.optional(),
    opensNewTest: z.boolean().optional(),
    taskId: contentIdSchema.optional().meta({
      description: 'A care task that is completed when the guide ends with this step done.',
    }),
    startsNewWater: z
      .boolean()
      .optional()
      .meta({ description: 'Marks the step of a refill guide after which the old water is gone.' }),
  })
  .meta({ id: 'InstructionStep' });
