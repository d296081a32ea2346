/**
 * Splits a paged journal into parts that a low-cost phone can print. Memory holds one part and one
 * page of each list, whatever the journal's size.
 */
import type { CheckIn, ThoughtLog } from '@/types/api';

import { getMonth } from './days';

export type JournalEntry = CheckIn | ThoughtLog;

/** A weight estimates printed length in characters. A part of this weight ends with its month. */
const TARGET_PART_WEIGHT = 400_000;
/** A part of this weight ends at once. */
const MAX_PART_WEIGHT = 600_000;

const CHECK_IN_LAYOUT_WEIGHT = 200;
const THOUGHT_LOG_LAYOUT_WEIGHT = 600;
const LINE_BREAK_WEIGHT = 60;

/** Resolves to a page of entries, newest first. `cursor` is null for the first page. */
export type PageLoader = (
  cursor: string | null,
) => Promise<{ items: JournalEntry[]; nextCursor: string | null }>;

export interface JournalPart {
  /** Newest day first. Empty only when the whole journal is. */
  entries: JournalEntry[];
  isLast: boolean;
}

export function isCheckIn(entry: JournalEntry): entry is CheckIn {
  return 'emotion' in entry;
}

export function computeWeight(entry: JournalEntry): number {
  const text = isCheckIn(entry)
    ? (entry.note ?? '')
    : [
        entry.situation,
        entry.automaticThought,
        entry.bodyReactions,
        entry.behaviour,
        entry.evidenceFor,
        entry.evidenceAgainst,
        entry.alternativeReading,
      ].join('');
  const layoutWeight = isCheckIn(entry) ? CHECK_IN_LAYOUT_WEIGHT : THOUGHT_LOG_LAYOUT_WEIGHT;
  return layoutWeight + text.length + (text.split('\n').length - 1) * LINE_BREAK_WEIGHT;
}

/** Returns a function that resolves to the unread entries, and loads a page when there are none. */
function createBuffer(loadPage: PageLoader): () => Promise<JournalEntry[]> {
  let page: Awaited<ReturnType<PageLoader>> | null = null;
  return async function fillBuffer() {
    while (!page || (page.items.length === 0 && page.nextCursor !== null)) {
      page = await loadPage(page?.nextCursor ?? null);
    }
    return page.items;
  };
}

/** Returns a function that resolves to the next part. Call it until a part `isLast`. */
export function createPartReader(
  loadCheckIns: PageLoader,
  loadThoughtLogs: PageLoader,
): () => Promise<JournalPart> {
  const fillCheckIns = createBuffer(loadCheckIns);
  const fillThoughtLogs = createBuffer(loadThoughtLogs);

  return async function readPart() {
    const entries: JournalEntry[] = [];
    let weight = 0;
    for (;;) {
      const checkIns = await fillCheckIns();
      const thoughtLogs = await fillThoughtLogs();
      const buffer =
        (checkIns[0]?.day ?? '') >= (thoughtLogs[0]?.day ?? '') ? checkIns : thoughtLogs;
      const entry = buffer[0];
      if (!entry) return { entries, isLast: true };
      const startsMonth = getMonth(entry.day) !== getMonth(entries.at(-1)?.day ?? '');
      if (weight >= (startsMonth ? TARGET_PART_WEIGHT : MAX_PART_WEIGHT)) {
        return { entries, isLast: false };
      }
      buffer.shift();
      entries.push(entry);
      weight += computeWeight(entry);
    }
  };
}
