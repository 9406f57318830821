import { z } from 'zod';
import {
  contentIdSchema,
  doseUnitSchema,
  parameterSchema,
  sanitizerSchema,
  waitMinutesSchema,
} from '../../http/fieldSchemas';

export const parameterRangeSchema = z
  .object({
    parameter: parameterSchema,
    min: z.number(),
    max: z.number(),
    idealLow: z.number(),
    idealHigh: z.number(),
    unit: z.string(),
    description: z.string(),
    swatchValues: z
      .array(z.number())
      .meta({ description: 'The values printed on a typical test strip chart.' }),
  })
  .meta({ id: 'ParameterRange' });

export const productSchema = z
  .object({
    id: contentIdSchema,
    name: z.string(),
    kind: z.enum([
      'ph_up',
      'ph_down',
      'alk_up',
      'calcium_up',
      'chlorine',
      'bromine',
      'shock',
      'clarifier',
      'antifoam',
      'scale_stain',
      'filter_cleaner',
      'line_cleaner',
    ]),
    sanitizer: sanitizerSchema
      .optional()
      .meta({ description: 'Present when only tubs with this sanitizer may use the product.' }),
    ingredient: z.string(),
    purpose: z.string(),
    usage: z.string(),
    safety: z.string(),
    doseAmount: z.number().positive(),
    doseUnit: doseUnitSchema,
    doseBasisLitres: z.number().positive(),
    effectPerDose: z
      .number()
      .optional()
      .meta({ description: 'Negative when the product lowers effectParameter.' }),
    effectParameter: parameterSchema.optional(),
    measureName: z.string().optional(),
    measureAmount: z.number().positive().optional(),
    waitMinutes: waitMinutesSchema,
  })
  .meta({ id: 'Product' });
