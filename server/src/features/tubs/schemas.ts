import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  sanitizerSchema,
  timestampSchema,
} from '../../http/fieldSchemas';

export const tubSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(40),
    volumeLitres: z.number().min(200).max(5000),
    sanitizer: sanitizerSchema,
    seats: z.int().min(1).max(12).optional(),
    filterCount: z.int().min(1).max(4),
    fillDate: dateSchema,
    refilledAt: timestampSchema
      .optional()
      .meta({ description: 'Time of the refill on fillDate, when it is known.' }),
    lastFilterCleanDate: dateSchema.optional(),
    region: createTextSchema(60).optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Tub' });

export const tubFieldSchema = tubSchema
  .omit({ id: true, createdAt: true, updatedAt: true })
  .keyof()
  .meta({ id: 'TubField' });

export type Tub = z.infer<typeof tubSchema>;
export type TubField = z.infer<typeof tubFieldSchema>;
