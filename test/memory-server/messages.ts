/** Requests, responses and errors, independent of the transport. */
import type { ErrorCode, ErrorResponse } from '@/types/api';

import type { Transaction } from './state';

export interface ApiRequest {
  method: string;
  /** The path with its query string. */
  url: string;
  /** Header names are lower case. */
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

export interface ApiResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface RequestContext extends Transaction {
  headers: Record<string, string | undefined>;
  query: Record<string, string>;
  body: unknown;
  /** The value of the route pattern's `{...}` segment; no route has more than one. */
  pathParameter: string;
}

/** Handlers by `METHOD /path/{parameter}`. */
export type Routes = Record<string, (context: RequestContext) => ApiResponse>;

export const NO_CONTENT: ApiResponse = { status: 204 };

const ERROR_STATUSES = {
  session_expired: 401,
  account_deleted: 401,
  invalid_credentials: 401,
  access_denied: 403,
  consent_required: 403,
  not_found: 404,
  invitation_invalid: 404,
  invitation_used: 409,
  invitation_not_pending: 409,
  email_taken: 409,
  link_exists: 409,
  consent_outdated: 409,
  invitation_expired: 410,
  thought_log_deleted: 410,
  payload_too_large: 413,
  validation_failed: 422,
  verification_code_invalid: 422,
  day_mismatch: 422,
  clock_skew: 422,
  rate_limited: 429,
  service_unavailable: 503,
} satisfies Partial<Record<ErrorCode, number>>;

export type ApiErrorCode = keyof typeof ERROR_STATUSES;

interface ErrorDetails extends Pick<ErrorResponse, 'fields' | 'serverTime'> {
  status?: number;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly response: ApiResponse;

  constructor(code: ApiErrorCode, details: ErrorDetails = {}) {
    super(`The request failed with ${code}.`);
    const { status = ERROR_STATUSES[code], retryAfterSeconds = 1, ...bodyDetails } = details;
    this.response = {
      status,
      headers: code === 'rate_limited' ? { 'retry-after': String(retryAfterSeconds) } : {},
      body: { code, message: this.message, ...bodyDetails } satisfies ErrorResponse,
    };
  }
}
