/** Decides whether the app was in the background long enough to lock. */

const LOCK_TIMEOUT_MS = 60_000;
/** Allows for the small corrections of network time. */
const CLOCK_DRIFT_TOLERANCE_MS = 2_000;

/** The user can set the wall clock, and the monotonic one stops while the phone sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** A wall clock that was set back makes the elapsed time unknown, which also counts as expired. */
export function hasLockTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
