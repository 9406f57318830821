import { z } from 'zod';
import { contentIdSchema, dateSchema, idSchema, timestampSchema } from '../../http/fieldSchemas';

const MONDAY = 1;

export const taskCompletionSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    taskId: contentIdSchema,
    weekStart: dateSchema.refine(
      (date) => new Date(date).getUTCDay() === MONDAY,
      'Expected a Monday',
    ),
    completedAt: timestampSchema
      .optional()
      .meta({ description: 'Absent after the task is unticked.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'TaskCompletion' });
