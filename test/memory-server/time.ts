export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatUtcTimestamp(time: number): string {
  return new Date(time).toISOString();
}

export function formatSaoPauloTimestamp(time: number): string {
  return formatUtcTimestamp(time - 3 * HOUR_MS).replace('Z', '-03:00');
}

/** Returns the date of an ISO 8601 `timestamp` in its own UTC offset. */
export function getLocalDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getUtcOffsetMinutes(timestamp: string): number {
  const localTimeAsUtc = timestamp.replace(/[+-]\d\d:\d\d$/, 'Z');
  return (Date.parse(localTimeAsUtc) - Date.parse(timestamp)) / MINUTE_MS;
}
