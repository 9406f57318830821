import { z } from 'zod';
import { contentIdSchema, dateSchema, idSchema, timestampSchema } from '../../http/fieldSchemas';

export const taskCompletionSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    taskId: contentIdSchema,
    weekStart: dateSchema,
    completedAt: timestampSchema
      .optional()
      .meta({ description: 'Absent after the task is unticked.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'TaskCompletion' });
