import { z } from 'zod';
import {
  contentIdSchema,
  doseUnitSchema,
  idSchema,
  timestampSchema,
  waitMinutesSchema,
} from '../../http/fieldSchemas';

export const doseRecordSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    productId: contentIdSchema,
    amount: z.number().positive().max(100_000),
    unit: doseUnitSchema,
    source: z.enum(['plan', 'weekly', 'problem', 'guide', 'calculator']),
    waitMinutes: waitMinutesSchema,
    addedAt: timestampSchema,
    withdrawnAt: timestampSchema
      .optional()
      .meta({ description: 'Present when the owner took the entry back.' }),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'DoseRecord' });
