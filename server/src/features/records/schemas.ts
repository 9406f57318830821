import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/fieldSchemas';

export const recordParamsSchema = z.object({ id: idSchema });

/** The sort key of the last record of a page, as `<timestamp>_<id>`. */
const pageCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([timestampSchema, idSchema]));

export const listQuerySchema = z.object({
  tubId: idSchema.optional().meta({ description: 'Limits the list to one tub.' }),
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: pageCursorSchema.optional().meta({ description: 'The nextCursor of the previous page.' }),
});

export type ListQuery = z.infer<typeof listQuerySchema>;

export function createPageSchema(recordSchema: z.ZodType): z.ZodType {
  return z.object({
    items: z.array(recordSchema),
    nextCursor: z.string().optional().meta({ description: 'Absent on the last page.' }),
  });
}
