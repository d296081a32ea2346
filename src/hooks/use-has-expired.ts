import { useCallback, useSyncExternalStore } from 'react';

// Timers pause while the phone sleeps, so one long timeout would fire late.
const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Turns true at `expiresAt`, without a request. `confirmedAt` is the phone's time when the server
 * last reported the item valid: if that is past `expiresAt`, the clock is ahead and the server wins.
 */
export function useHasExpired(expiresAt: string, confirmedAt = 0): boolean {
  const getHasExpired = useCallback(() => {
    const expiryTime = Date.parse(expiresAt);
    return confirmedAt < expiryTime && expiryTime <= Date.now();
  }, [expiresAt, confirmedAt]);
  return useSyncExternalStore(subscribeToClock, getHasExpired);
}
