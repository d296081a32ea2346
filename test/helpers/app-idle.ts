/** Lets a flow test wait for the app's background work, so that no step races a response. */
import { act } from '@testing-library/react-native';
import axios, { getAdapter } from 'axios';

import type { MemoryServer } from '@test/memory-server';

const createCounters = () => ({ sentCount: 0, settledCount: 0, heldCount: 0 });

let counters = createCounters();

beforeEach(() => {
  // A request that outlives its test updates that test's counters, not the next one's.
  const testCounters = createCounters();
  counters = testCounters;
  const sendRequest = getAdapter('http');
  // The store's HTTP client copies this default when it is created.
  axios.defaults.adapter = (config) => {
    testCounters.sentCount += 1;
    return sendRequest(config).finally(() => (testCounters.settledCount += 1));
  };
});

/** Wraps `server` so that `waitForAppIdle` does not wait for a request that a fault holds. */
export function trackHeldRequests(server: MemoryServer): MemoryServer {
  const testCounters = counters;
  return {
    ...server,
    receiveRequest(request) {
      testCounters.heldCount += 1;
      return server.receiveRequest(request).finally(() => (testCounters.heldCount -= 1));
    },
  };
}

/**
 * Resolves after a frame in which no request started or settled, and only held ones are in flight.
 * Storage resolves in microtasks and RTK Query notifies on the next frame, so both have finished.
 */
export async function waitForAppIdle() {
  let isIdle = false;
  while (!isIdle) {
    const { sentCount, settledCount } = counters;
    await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    const isUnchanged = sentCount === counters.sentCount && settledCount === counters.settledCount;
    isIdle = isUnchanged && sentCount - settledCount <= counters.heldCount;
  }
}

/** Runs `action`, such as an event or a dispatch, then waits for the work that it started. */
export async function performAction(action: () => unknown) {
  act(() => void action());
  await waitForAppIdle();
}
