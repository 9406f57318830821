import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/fieldSchemas';

export const waterTestSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    testedAt: timestampSchema,
    ph: z.number().min(6).max(9).optional(),
    totalAlkalinity: z.number().min(0).max(1000).optional(),
    calciumHardness: z.number().min(0).max(1000).optional(),
    freeChlorine: z.number().min(0).max(20).optional(),
    totalChlorine: z.number().min(0).max(20).optional(),
    bromine: z.number().min(0).max(20).optional(),
    notes: createTextSchema(1, 2000).optional(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'WaterTest' });
