/** The rules that check-ins and thought logs share. */
import type { CheckIn, Emotion, ThoughtLog } from '@/types/api';

import { ApiError } from './messages';
import type { EntryRow, State, Transaction } from './state';
import { formatUtcTimestamp, HOUR_MS } from './time';
import { assertValid, parseFields, parseInteger, parseMatch } from './validation';

const EMOTIONS: Emotion[] = ['joy', 'sadness', 'anger', 'anxiety', 'indifference'];
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
export const CLOCK_TOLERANCE_MS = HOUR_MS;

export function parseEmotion(value: unknown): Emotion {
  const emotion = EMOTIONS.find((candidate) => candidate === value);
  assertValid(value, emotion !== undefined);
  return emotion;
}

export function parseIntensity(value: unknown): number {
  return parseInteger(value, 1, 5);
}

export function assertPlausibleClock(
  { state, now }: Transaction,
  clientId: string,
  updatedAt: string,
): void {
  const firstConsentAt = state.consents.find((row) => row.clientId === clientId)?.acceptedAt ?? now;
  const time = Date.parse(updatedAt);
  if (time < firstConsentAt - CLOCK_TOLERANCE_MS || time > now + CLOCK_TOLERANCE_MS) {
    throw new ApiError('clock_skew', { serverTime: formatUtcTimestamp(now) });
  }
}

/** Returns the `writeNumber` of a new write. */
export function countWrite(state: State): number {
  state.writeCount += 1;
  return state.writeCount;
}

/** Applies `changes` if their `updatedAt` is later than the row's, and returns the winner. */
export function applyLatestWrite<Entry extends { updatedAt: string }>(
  state: State,
  row: EntryRow<Entry>,
  changes: Partial<Entry> & { updatedAt: string },
): Entry {
  if (Date.parse(changes.updatedAt) > Date.parse(row.entry.updatedAt)) {
    row.entry = { ...row.entry, ...changes };
    row.writeNumber = countWrite(state);
  }
  return row.entry;
}

function getSortKey(entry: CheckIn | ThoughtLog): string {
  if (!('occurredAt' in entry)) return entry.day;
  return `${formatUtcTimestamp(Date.parse(entry.occurredAt))}_${entry.id}`;
}

/** Returns the client's entries, newest first. */
export function listEntries<Entry extends CheckIn | ThoughtLog>(
  rows: EntryRow<Entry>[],
  clientId: string,
): Entry[] {
  return rows
    .filter((row) => row.clientId === clientId)
    .map((row) => row.entry)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

export function selectPage<Entry extends CheckIn | ThoughtLog>(
  sortedEntries: Entry[],
  query: Record<string, string>,
): { items: Entry[]; nextCursor: string | null } {
  const { cursor, limit } = parseFields(query, {
    cursor: (value) => (value === undefined ? null : parseMatch(value, /^\d{4}-\d\d-\d\d/)),
    limit: (value) => parseInteger(Number(value ?? DEFAULT_PAGE_SIZE), 1, MAX_PAGE_SIZE),
  });
  const remaining = sortedEntries.filter((entry) => cursor === null || getSortKey(entry) < cursor);
  const lastEntry = remaining.length > limit ? remaining[limit - 1] : undefined;
  return { items: remaining.slice(0, limit), nextCursor: lastEntry ? getSortKey(lastEntry) : null };
}
