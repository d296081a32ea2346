/**
 * A day is a `YYYY-MM-DD` string, a month is `YYYY-MM`, and a timestamp is ISO 8601 with the UTC
 * offset of the phone that wrote it. Calendar arithmetic runs in UTC, which has no skipped hours.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;

/** Today on this phone. */
export function getToday(): string {
  return dayjs().format(DAY_FORMAT);
}

/** Today for someone whose clock is `utcOffsetMinutes` ahead of UTC. */
export function getTodayAtOffset(utcOffsetMinutes: number): string {
  return dayjs.utc().add(utcOffsetMinutes, 'minute').format(DAY_FORMAT);
}

export function getMillisecondsUntilTomorrow(): number {
  return dayjs().endOf('day').diff(dayjs()) + 1;
}

export function isValidDay(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && dayjs.utc(value).format(DAY_FORMAT) === value;
}

export function addDays(day: string, dayCount: number): string {
  return dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);
}

export function countDaysBetween(firstDay: string, lastDay: string): number {
  return dayjs.utc(lastDay).diff(dayjs.utc(firstDay), 'day');
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(day: string): number {
  return dayjs.utc(day).day();
}

export function getDayOfMonth(day: string): number {
  return Number(day.slice(8, 10));
}

/** Oldest first, including both ends. */
export function listDays(firstDay: string, lastDay: string): string[] {
  const length = countDaysBetween(firstDay, lastDay) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}

export function getMonth(dayOrTimestamp: string): string {
  return dayOrTimestamp.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs.utc(getFirstDay(month)).add(monthCount, 'month').format('YYYY-MM');
}

export function getFirstDay(month: string): string {
  return `${month}-01`;
}

export function getLastDay(month: string): string {
  return dayjs.utc(getFirstDay(month)).endOf('month').format(DAY_FORMAT);
}

/** The months that the range touches, oldest first. */
export function listMonths(firstDay: string, lastDay: string): string[] {
  return [...new Set(listDays(firstDay, lastDay).map(getMonth))];
}

/** Weeks of seven cells that start on Sunday. A cell outside `month` is null. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const days = listDays(getFirstDay(month), getLastDay(month));
  const leadingCellCount = getWeekdayIndex(getFirstDay(month));
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}

/** `date` in this phone's UTC offset. */
export function createTimestamp(date: Date = new Date()): string {
  return dayjs(date).format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}

/** The date as written in `timestamp`, whatever the reader's time zone. */
export function getTimestampDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** `HH:mm` as written in `timestamp`, whatever the reader's time zone. */
export function getClockTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}

/** Moves `timestamp` by `milliseconds` and keeps its UTC offset. */
export function shiftTimestamp(timestamp: string, milliseconds: number): string {
  const offset = timestamp.endsWith('Z') ? 'Z' : timestamp.slice(-6);
  const clockTimeMs = Date.parse(`${timestamp.slice(0, -offset.length)}Z`);
  return new Date(clockTimeMs + milliseconds).toISOString().replace('Z', offset);
}

/** Negative when `first` is the earlier instant, zero when both name the same one. */
export function compareTimestamps(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/**
 * `timestamp`, or 1 ms after the latest of `previousTimestamps` when that is not earlier.
 * An edit then wins over the version it replaces even if the phone's clock moved back.
 */
export function advancePast(
  timestamp: string,
  previousTimestamps: readonly (string | undefined)[],
): string {
  return previousTimestamps.reduce<string>(
    (latest, previous) =>
      previous && compareTimestamps(previous, latest) >= 0 ? shiftTimestamp(previous, 1) : latest,
    timestamp,
  );
}
