import type { AxiosError } from 'axios';
import type { ApiSchemas } from '@/domain/types';

/** A failed API call. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  readonly status: number | undefined;
  /** The server's error code, or `timeout` or `unreachable`. */
  readonly code: string;
  readonly field: string | undefined;

  constructor({ response, code, message }: AxiosError<Partial<ApiSchemas['ErrorResponse']>>) {
    const detail = response?.data?.error;
    super(detail?.message ?? message);
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = detail?.code ?? (code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    this.field = detail?.field;
  }
}
