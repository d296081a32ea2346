import { expect } from '@playwright/test';

import type { ErrorCode } from '@/types/api';

import type { ApiResponse } from './api';

export const ANY_STRING = expect.any(String);
export const ANY_UTC_TIMESTAMP = expect.stringMatching(
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}\+00:00$/,
);

/** Compares the whole body, so that a field present on only one server fails the scenario. */
export function expectResponse(response: ApiResponse, status: number, body: unknown = null): void {
  expect({ status: response.status, body: response.body }).toEqual({ status, body });
}

export function expectError(response: ApiResponse, status: number, code: ErrorCode): void {
  expectResponse(response, status, { code, message: ANY_STRING });
}

export function expectFieldErrors(response: ApiResponse, fields: Record<string, string>): void {
  expectResponse(response, 422, { code: 'validation_failed', message: ANY_STRING, fields });
}
