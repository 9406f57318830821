import type { ErrorDetail } from './errorSchemas';

const STATUS_BY_CODE = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  not_found: 404,
  email_taken: 409,
  user_mismatch: 409,
  parent_mismatch: 409,
  limit_exceeded: 409,
  deleted: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export function getErrorStatus(code: ErrorCode): number {
  return STATUS_BY_CODE[code];
}

/** A failure that is reported to the caller, as a response or as the result of one mutation. */
export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.name = 'HttpError';
    this.status = getErrorStatus(code);
  }

  toJSON(): ErrorDetail {
    return { code: this.code, message: this.message, field: this.details.field };
  }
}
