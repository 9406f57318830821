import { DrizzleQueryError } from 'drizzle-orm';

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
