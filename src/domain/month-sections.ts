import { getMonth } from './days';

export interface MonthSection<Entry> {
  month: string;
  data: Entry[];
}

/**
 * One section for each month, newest first, with `entries` in their given order. Entries sorted by
 * instant can alternate between two months when their UTC offsets differ.
 */
export function groupByMonth<Entry extends { day: string }>(
  entries: readonly Entry[],
): MonthSection<Entry>[] {
  const sections = new Map<string, MonthSection<Entry>>();
  for (const entry of entries) {
    const month = getMonth(entry.day);
    const section = sections.get(month) ?? { month, data: [] };
    section.data.push(entry);
    sections.set(month, section);
  }
  return [...sections.values()].sort((first, second) => (first.month < second.month ? 1 : -1));
}
