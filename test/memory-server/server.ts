import { FaultInjector, type Outcome } from './faults';
import { createFixtures } from './fixtures';
import type { ApiRequest, ApiResponse } from './messages';
import { routeRequest } from './router';
import { createState } from './state';

export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** `getTime` is the base of the server's clock, in milliseconds since the epoch. */
export function createMemoryServer({ getTime: getBaseTime = () => Date.now() } = {}) {
  const state = createState();
  const faults = new FaultInjector();
  const requests: ApiRequest[] = [];
  let clockOffsetMs = 0;

  const getTime = () => getBaseTime() + clockOffsetMs;

  function handleRequest(request: ApiRequest): ApiResponse {
    return routeRequest({ state, now: getTime() }, request);
  }

  return {
    ...createFixtures(state, getTime),
    state,
    faults,
    requests,
    getTime,
    handleRequest,

    /** The entry point of a transport: records the request and applies the injected faults. */
    receiveRequest(request: ApiRequest): Promise<Outcome> {
      requests.push(request);
      return faults.applyTo(request, () => handleRequest(request));
    },

    sendAs(user: { token: string }, method: string, url: string, body?: unknown): ApiResponse {
      return handleRequest({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${user.token}` },
      });
    },

    advanceClock(milliseconds: number): void {
      clockOffsetMs += milliseconds;
    },

    setClock(timestamp: string): void {
      clockOffsetMs = Date.parse(timestamp) - getBaseTime();
    },
  };
}
