import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';
import pg from 'pg';
import { unwrapQueryError } from './database/errors';

/** Drops what can hold user data: Drizzle's query parameters and PostgreSQL's message and detail. */
function serializeError(thrown: unknown): object {
  const error = unwrapQueryError(thrown);
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { type: 'DatabaseError', code, table, column, constraint, routine };
  }
  if (error instanceof Error)
    return { type: error.name, message: error.message, stack: error.stack };
  return { type: typeof error };
}

/** Log an exception under the key `error`, so that it passes through `serializeError`. */
export function createLogger(
  level: string,
  destination: DestinationStream = createDestination({ sync: false }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
