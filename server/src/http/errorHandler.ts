import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { HttpError } from './HttpError';

/** Converts the 4xx errors of Express and its body parser, whose messages can quote the body. */
function convertClientError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new HttpError('payload_too_large', 'body: Exceeds the limit of 1 MB', { field: 'body' });
  }
  if (status >= 500) return undefined;
  if (error instanceof URIError) {
    return new HttpError('malformed_request', 'path: Invalid percent-encoding', { field: 'path' });
  }
  return new HttpError('malformed_request', 'body: Expected UTF-8 JSON', { field: 'body' });
}

export function rejectUnknownRoute(): never {
  throw new HttpError('not_found', 'No route matches the method and path');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const clientError = convertClientError(error);
    if (!clientError) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
    }
    const httpError = clientError ?? new HttpError('internal_error', 'Internal server error');
    const { retryAfterSeconds } = httpError.details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(httpError.status).json({ error: httpError });
  };
}
