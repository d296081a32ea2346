/** Maps a request to its handler. Synchronous and free of I/O. */
import { URLSearchParams } from 'node:url';

import { ApiError, type ApiRequest, type ApiResponse, type Routes } from './messages';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { careLinkRoutes } from './routes/care-links';
import { checkInRoutes } from './routes/check-ins';
import { consentRoutes } from './routes/consents';
import { invitationRoutes } from './routes/invitations';
import { thoughtLogRoutes } from './routes/thought-logs';
import type { Transaction } from './state';

const MAX_BODY_BYTES = 256 * 1024;

export const ROUTES: Routes = {
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
  ...authRoutes,
  ...accountRoutes,
  ...consentRoutes,
  ...invitationRoutes,
  ...careLinkRoutes,
  ...checkInRoutes,
  ...thoughtLogRoutes,
};

const ROUTE_MATCHERS = Object.entries(ROUTES).map(([route, handleRoute]) => ({
  pattern: new RegExp(`^${route.replace(/\{\w+\}/, '([^/]+)')}$`),
  handleRoute,
}));

function callHandler(transaction: Transaction, request: ApiRequest): ApiResponse {
  const { method, url, headers = {}, body } = request;
  const [path, queryString] = url.split('?');
  if (Buffer.byteLength(JSON.stringify(body ?? null)) > MAX_BODY_BYTES) {
    throw new ApiError('payload_too_large');
  }
  for (const { pattern, handleRoute } of ROUTE_MATCHERS) {
    const match = pattern.exec(`${method} ${path}`);
    if (!match) continue;
    const query = Object.fromEntries(new URLSearchParams(queryString));
    return handleRoute({ ...transaction, headers, query, body, pathParameter: match[1] ?? '' });
  }
  throw new ApiError('not_found');
}

export function routeRequest(transaction: Transaction, request: ApiRequest): ApiResponse {
  try {
    return callHandler(transaction, request);
  } catch (error) {
    if (error instanceof ApiError) return error.response;
    throw error;
  }
}
