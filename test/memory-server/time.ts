export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** `utcOffset` is a suffix such as `-03:00`. The API always writes milliseconds, and never `Z`. */
export function formatTimestamp(time: number, utcOffset: string): string {
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  return new Date(time + offsetMs).toISOString().replace('Z', utcOffset);
}

export function formatUtcTimestamp(time: number): string {
  return formatTimestamp(time, '+00:00');
}

export function formatSaoPauloTimestamp(time: number): string {
  return formatTimestamp(time, '-03:00');
}

/** Returns the date of an ISO 8601 `timestamp` in its own UTC offset. */
export function getLocalDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getUtcOffsetMinutes(timestamp: string): number {
  const localTimeAsUtc = timestamp.replace(/[+-]\d\d:\d\d$/, 'Z');
  return (Date.parse(localTimeAsUtc) - Date.parse(timestamp)) / MINUTE_MS;
}
