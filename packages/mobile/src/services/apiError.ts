// The one shape of a failed API call.

import { AxiosError, isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode, ErrorDetail } from './api.generated';

export type ApiErrorCode = ErrorCode | 'timeout' | 'unreachable';

export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  code: ApiErrorCode;
  details: ErrorDetail[];
}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'details' in error
  );
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!isApiError(error)) return false;
  const { status } = error;
  return status === null || status === 429 || status >= 500;
}

/** Whether the server refused the request, and would refuse it again. */
export function isPermanentError(error: unknown): boolean {
  return isApiError(error) && !isTransientError(error);
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) throw error;
  if (!error.response) {
    const code =
      error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
    return { status: null, code, details: [] };
  }
  // A reverse proxy answers with its own body while the server is down.
  const { status, data } = error.response;
  return {
    status,
    code: data?.code ?? 'service_unavailable',
    details: data?.details ?? [],
  };
}
