/** Merges two separately paged lists, check-ins and thought logs, into one. */

interface DatedEntry {
  day: string;
}

export interface PagedEntries<Entry> {
  /** Newest first. */
  items: readonly Entry[];
  hasNextPage: boolean;
}

export interface Timeline<Entry> {
  /** Newest day first. Within a day the check-in leads, and the logs keep their order. */
  entries: Entry[];
  /** Which lists need their next page before the timeline can go further back. */
  needsCheckIns: boolean;
  needsThoughtLogs: boolean;
}

/** The empty string precedes every day, so a list that has fully loaded sets no limit. */
function getOldestLoadedDay({ items, hasNextPage }: PagedEntries<DatedEntry>): string {
  return (hasNextPage && items.at(-1)?.day) || '';
}

/**
 * Stops at the oldest day that both lists reach. Beyond it, one list's entries would show without
 * the other's, and a later page would insert rows above the reader.
 */
export function buildTimeline<CheckIn extends DatedEntry, ThoughtLog extends DatedEntry>(
  checkIns: PagedEntries<CheckIn>,
  thoughtLogs: PagedEntries<ThoughtLog>,
): Timeline<CheckIn | ThoughtLog> {
  const checkInLimit = getOldestLoadedDay(checkIns);
  const thoughtLogLimit = getOldestLoadedDay(thoughtLogs);
  const entries = [...checkIns.items, ...thoughtLogs.items]
    .filter(({ day }) => day >= checkInLimit && day >= thoughtLogLimit)
    .sort((first, second) => Number(first.day < second.day) - Number(first.day > second.day));
  return {
    entries,
    needsCheckIns: checkIns.hasNextPage && checkInLimit >= thoughtLogLimit,
    needsThoughtLogs: thoughtLogs.hasNextPage && thoughtLogLimit >= checkInLimit,
  };
}
