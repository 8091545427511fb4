import type { ErrorCode, ErrorResponse } from './schema';

/** `offline` means that no response arrived. */
export type ApiErrorCode = ErrorCode | 'offline';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly params: ErrorResponse['params'] = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isRetryableError(error: unknown): boolean {
  return hasErrorCode(error, 'offline') || hasErrorCode(error, 'internal_error');
}
