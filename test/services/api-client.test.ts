import { init as initializeI18next } from 'i18next';

import { createApiClient } from '@/services/api-client';
import type { ApiClient } from '@/services/api-client';
import { toApiError } from '@/services/api-error';
import { freezeClock } from '@test/helpers/clock';
import { createMemoryServer, listenOnLoopback } from '@test/memory-server';
import type { MemoryServer } from '@test/memory-server';

const REQUEST = { method: 'GET', url: '/account' } as const;

let server: MemoryServer;
let apiClient: ApiClient;
let closeServer: () => Promise<void>;

beforeEach(async () => {
  server = createMemoryServer();
  const { baseUrl, close } = await listenOnLoopback(server);
  apiClient = createApiClient(baseUrl);
  closeServer = close;
});

afterEach(() => {
  jest.useRealTimers();
  return closeServer();
});

it("sends the token and the app's language", async () => {
  const { token, id } = server.createClient();
  await initializeI18next({ lng: 'pt-BR', resources: {} });

  const account = await apiClient.sendRequest(REQUEST, token);

  expect(account).toMatchObject({ id });
  expect(server.requests[0]?.headers).toMatchObject({ 'accept-language': 'pt-BR' });
});

it.each([
  [
    {
      status: 422,
      body: { code: 'validation_failed', message: 'x', fields: { email: 'invalid' } },
    },
    { code: 'validation_failed', fields: { email: 'invalid' } },
  ],
  [
    { status: 422, body: { code: 'clock_skew', serverTime: '2027-01-11T13:00:00Z' } },
    { code: 'clock_skew', serverTime: '2027-01-11T13:00:00Z' },
  ],
  [
    { status: 429, headers: { 'retry-after': '30' } },
    { code: 'rate_limited', retryAfterSeconds: 30 },
  ],
  [{ status: 500, body: { code: 'internal_error' } }, { code: 'service_unavailable' }],
  [{ status: 502, body: '<h1>Bad gateway</h1>' }, { code: 'service_unavailable' }],
  [{ status: 413, body: '<h1>Too large</h1>' }, { code: 'payload_too_large' }],
  [{ status: 401, body: '<h1>Proxy</h1>' }, { code: 'offline' }],
  [{ status: 200, body: '<h1>Wi-Fi</h1>' }, { code: 'offline' }],
])('reports %j as %j', async (response, expected) => {
  server.faults.respondWith(response);

  const error = await apiClient.sendRequest(REQUEST, null).catch(toApiError);

  expect(error).toEqual(expected);
});

it('reports a closed connection as offline', async () => {
  server.faults.dropRequest();

  expect(await apiClient.sendRequest(REQUEST, null).catch(toApiError)).toEqual({ code: 'offline' });
});

it('times out after 15 seconds', async () => {
  freezeClock('2027-01-11T10:00:00-03:00');
  const { arrived } = server.faults.holdRequest();
  const handleError = jest.fn(toApiError);
  const result = apiClient.sendRequest(REQUEST, null).catch(handleError);
  await arrived;

  await jest.advanceTimersByTimeAsync(14_999);
  const errorCountBeforeTimeout = handleError.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect(errorCountBeforeTimeout).toBe(0);
  expect(await result).toEqual({ code: 'offline' });
});

it("does not mistake a native error's code for the API's", () => {
  const nativeError = Object.assign(new Error('Disk full'), { code: 'ENOSPC' });

  expect(toApiError(nativeError)).toEqual({ code: 'service_unavailable' });
});
