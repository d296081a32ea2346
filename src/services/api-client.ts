/** HTTP transport: sends one request and resolves to its JSON, or throws `RequestError`. */
import { create } from 'axios';
import type { AxiosResponse } from 'axios';
import i18next from 'i18next';

import type { ErrorResponse } from '@/types/api';

import { RequestError } from './api-error';
import type { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: Record<string, string | number | null | undefined>;
  data?: object;
}

export interface ApiClient {
  sendRequest<Result>(request: ApiRequest, token: string | null): Promise<Result>;
}

export function createRequestHeaders(token: string | null): Record<string, string> {
  return {
    ...(i18next.language && { 'Accept-Language': i18next.language }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

function hasJsonBody(response: AxiosResponse<unknown>): boolean {
  return typeof response.data === 'object' && response.data !== null;
}

function isSuccess({ method }: ApiRequest, response: AxiosResponse<unknown>): boolean {
  if (response.status === 204) return true;
  // A deletion clears data from the phone, so only the API's own answer confirms one.
  return method !== 'DELETE' && response.status < 300 && hasJsonBody(response);
}

function parseError(response: AxiosResponse<unknown>): ApiError {
  const retryAfterSeconds = Number(response.headers['retry-after']);
  const retryAfter = retryAfterSeconds > 0 ? { retryAfterSeconds } : {};
  if (response.status >= 500) return { code: 'service_unavailable', ...retryAfter };
  if (response.status === 429) return { code: 'rate_limited', ...retryAfter };
  if (response.status === 413) return { code: 'payload_too_large' };

  const body = (hasJsonBody(response) ? response.data : {}) as Partial<ErrorResponse>;
  // Without an error code the answer is not the API's: a Wi-Fi login page or a proxy sent it.
  if (typeof body.code !== 'string') return { code: 'offline' };
  return {
    code: body.code,
    ...(body.fields && { fields: body.fields as ApiError['fields'] }),
    ...(body.serverTime && { serverTime: body.serverTime }),
  };
}

export function createApiClient(baseURL: string): ApiClient {
  const httpClient = create({ baseURL, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  return {
    async sendRequest<Result>(request: ApiRequest, token: string | null) {
      const response = await httpClient
        .request<Result>({ ...request, headers: createRequestHeaders(token) })
        .catch(() => {
          throw new RequestError({ code: 'offline' });
        });
      if (!isSuccess(request, response)) throw new RequestError(parseError(response));
      return response.data;
    },
  };
}
