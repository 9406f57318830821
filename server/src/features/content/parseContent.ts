import { z } from 'zod';
import { checkRequiredEntries } from './requiredEntries';
import { contentSchema, type Content } from './schemas';

const completeContentSchema = contentSchema.superRefine(checkRequiredEntries);

export class InvalidContentError extends Error {
  override name = 'InvalidContentError';
}

export function parseContent(input: unknown): Content {
  const result = completeContentSchema.safeParse(input);
  if (!result.success) throw new InvalidContentError(z.prettifyError(result.error));
  return result.data;
}
