import { CLOCK_TOLERANCE_MS } from '@/constants/limits';

import { createTimestamp } from './days';

/** Both clocks at the moment the server refused a timestamp. */
export interface ClockReading {
  serverTime: string;
  deviceTime: string;
}

/**
 * Estimates when `timestamp` was really written. The measured difference says nothing about it if
 * the phone's clock was adjusted since, and the estimate is then the time of the refusal.
 */
export function correctTimestamp(timestamp: string, reading: ClockReading): string {
  const serverTimeMs = Date.parse(reading.serverTime);
  const differenceMs = serverTimeMs - Date.parse(reading.deviceTime);
  const isClockStillWrong = Math.abs(differenceMs) > CLOCK_TOLERANCE_MS;
  const estimateMs = isClockStillWrong ? Date.parse(timestamp) + differenceMs : serverTimeMs;
  return createTimestamp(new Date(Math.min(estimateMs, serverTimeMs)));
}
