import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the method, path, status and duration. Headers, queries and bodies can hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      // The error handler logs the cause. pino-http's own error only repeats the status.
      err: () => undefined,
    },
  });
}
