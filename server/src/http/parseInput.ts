import type { z } from 'zod';
import { HttpError } from './HttpError';

/** Reports the first issue, with its dotted path as `field`. */
export function createValidationError({ issues: [issue] }: z.ZodError): HttpError {
  const field = issue?.path.join('.') || 'body';
  return new HttpError('validation_failed', `${field}: ${issue?.message}`, { field });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
