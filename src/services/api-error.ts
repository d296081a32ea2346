/** The one error shape that requests report. */
import type { FieldReason } from '@/domain/validation';
import type { ErrorCode } from '@/types/api';

export interface ApiError {
  /** `offline` means that no answer came from the API. Every 5xx is `service_unavailable`. */
  code: ErrorCode | 'offline';
  fields?: Partial<Record<string, FieldReason>>;
  retryAfterSeconds?: number;
  /** Present with `clock_skew`. */
  serverTime?: string;
}

/** What a failed request throws. It holds no token, URL or body. */
export class RequestError extends Error {
  readonly code: ApiError['code'];
  readonly apiError: ApiError;

  constructor(apiError: ApiError) {
    super(`Request failed with code ${apiError.code}`);
    this.name = 'RequestError';
    this.code = apiError.code;
    this.apiError = apiError;
  }
}

function isPlainApiError(error: unknown): error is ApiError {
  // Native errors, and RTK Query's serialized ones, have a message and may have a code too.
  return typeof error === 'object' && error !== null && 'code' in error && !('message' in error);
}

/** Converts whatever a thunk or an RTK Query hook reported. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof RequestError) return error.apiError;
  return isPlainApiError(error) ? error : { code: 'service_unavailable' };
}
