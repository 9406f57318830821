import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the method, path, status and duration. Headers, queries and bodies can hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method, path, status: response.statusCode, durationMs },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
