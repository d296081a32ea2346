import type { CheckInContent } from '@/domain/check-in';
import type { ThoughtLogContent } from '@/domain/thought-log';
import type { LoadStatus, SyncState } from '@/store/journal';

/** One month of a journal, for either role. Only a client's own entries have `sync`. */
export interface MonthJournal {
  status: LoadStatus;
  /** The cause of the `error` status, when it is known. */
  error?: unknown;
  checkIns: (CheckInContent & { sync?: SyncState })[];
  thoughtLogs: (ThoughtLogContent & { sync?: SyncState })[];
  refresh: () => Promise<unknown>;
}

export function hasEntries({ checkIns, thoughtLogs }: MonthJournal): boolean {
  return checkIns.length > 0 || thoughtLogs.length > 0;
}

export function hasFailed({ status }: MonthJournal): boolean {
  return status === 'error' || status === 'notOnPhone';
}
