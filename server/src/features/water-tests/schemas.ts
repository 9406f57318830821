import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/fieldSchemas';

const READING_FIELDS = [
  'ph',
  'totalAlkalinity',
  'calciumHardness',
  'freeChlorine',
  'totalChlorine',
  'bromine',
] as const;

function createReadingSchema(min: number, max: number): z.ZodNumber {
  return z
    .number()
    .min(min)
    .max(max)
    .refine((value) => Math.round(value * 10) / 10 === value, 'Expected at most one decimal place');
}

export const waterTestSchema = z
  .object({
    id: idSchema,
    tubId: idSchema,
    testedAt: timestampSchema,
    ph: createReadingSchema(6, 9).optional(),
    totalAlkalinity: createReadingSchema(0, 1000).optional(),
    calciumHardness: createReadingSchema(0, 1000).optional(),
    freeChlorine: createReadingSchema(0, 20).optional(),
    totalChlorine: createReadingSchema(0, 20).optional(),
    bromine: createReadingSchema(0, 20).optional(),
    notes: createTextSchema(2000).optional(),
    updatedAt: timestampSchema,
  })
  .refine((test) => READING_FIELDS.some((field) => test[field] !== undefined), {
    path: ['ph'],
    error: `Expected at least one of ${READING_FIELDS.join(', ')}`,
  })
  .refine(({ freeChlorine = 0, totalChlorine = Infinity }) => totalChlorine >= freeChlorine, {
    path: ['totalChlorine'],
    error: 'Expected totalChlorine >= freeChlorine',
  })
  .meta({ id: 'WaterTest' });
