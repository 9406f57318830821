import { z } from 'zod';
import { careStepSchema, careTaskSchema, guideSchema } from './careSchemas';
import { parameterRangeSchema, productSchema } from './catalogueSchemas';
import { problemGuideSchema } from './problemSchemas';

export const contentSchema = z
  .object({
    parameterRanges: z.array(parameterRangeSchema),
    products: z.array(productSchema),
    careSteps: z.array(careStepSchema),
    careTasks: z.array(careTaskSchema),
    guides: z.array(guideSchema),
    problemGuides: z.array(problemGuideSchema),
  })
  .meta({ id: 'Content' });

export type Content = z.infer<typeof contentSchema>;
