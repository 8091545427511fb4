import type { ErrorCode, ErrorResponse } from './schema';

/** `offline` means that no response arrived. */
export type ApiErrorCode = ErrorCode | 'offline';

const RETRYABLE_CODES: ApiErrorCode[] = [
  'offline',
  'internal_error',
  'service_unavailable',
  'storage_full',
];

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
  return error instanceof ApiError && RETRYABLE_CODES.includes(error.code);
}

/** The record was deleted, or the user can no longer see it. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'wrong_role');
}
