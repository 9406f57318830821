import { ApiError } from './ApiError';

export interface RequestFailure {
  title: string;
  message: string;
  /** True when sending the same request again at once can succeed. */
  canRetry: boolean;
}

const FAILURES_BY_CODE: Record<string, RequestFailure | undefined> = {
  unreachable: {
    title: "Can't connect",
    message: 'Check your Wi-Fi or mobile data, then try again.',
    canRetry: true,
  },
  timeout: {
    title: 'That took too long',
    message: 'There was no answer, which usually means a weak signal.',
    canRetry: true,
  },
  rate_limited: {
    title: 'Too many tries',
    message: 'To keep accounts safe, please wait a while before you try again.',
    canRetry: false,
  },
  invalid_credentials: {
    title: "That email and password don't match",
    message: 'Check both, or reset your password.',
    canRetry: false,
  },
};

const SERVER_FAILURE: RequestFailure = {
  title: 'Something went wrong at our end',
  message: 'Please try again in a moment.',
  canRetry: true,
};

const STORAGE_FAILURE: RequestFailure = {
  title: "Your phone's storage didn't respond",
  message: 'Free up some space, then try again.',
  canRetry: true,
};

/** An `error` that is not an ApiError comes from storing or removing the session. */
export function describeRequestFailure(error: unknown): RequestFailure {
  if (!(error instanceof ApiError)) return STORAGE_FAILURE;
  return FAILURES_BY_CODE[error.code] ?? SERVER_FAILURE;
}
