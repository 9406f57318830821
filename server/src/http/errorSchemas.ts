import { z } from 'zod';

export const errorDetailSchema = z
  .object({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z
  .object({ error: errorDetailSchema })
  .meta({ id: 'ErrorResponse' });

export type ErrorDetail = z.infer<typeof errorDetailSchema>;
