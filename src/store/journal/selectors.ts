/** The journal as the client sees it: confirmed entries with the outbox laid over them. */
import { createSelector } from '@reduxjs/toolkit';

import type { CheckInContent } from '@/domain/check-in';
import { compareThoughtLogs } from '@/domain/thought-log';
import type { ThoughtLogContent } from '@/domain/thought-log';

import type { OutboxItem, Refusal } from '../outbox/items';
import { selectOutboxItems } from '../outbox/slice';
import type { RootState } from '../types';
import { getMonthRequestKey } from './slice';
import type { RequestStatus } from './slice';

export type RefusalCause = Refusal['cause'];

export type SyncState =
  | { status: 'synced' }
  | { status: 'pending'; outboxKey: string; queuedAt: string }
  | { status: 'refused'; outboxKey: string; cause: RefusalCause };

export type CheckInEntry = CheckInContent & { sync: SyncState };
export type ThoughtLogEntry = ThoughtLogContent & { sync: SyncState };

export type RefusedEntry = { outboxKey: string; cause: RefusalCause } & OutboxItem['change'];

/** `notOnPhone`: there is no connection and no complete copy. Some entries may still be known. */
export type LoadStatus = 'ready' | 'loading' | 'error' | 'notOnPhone';

const SYNCED: SyncState = { status: 'synced' };

function getSyncState({ key, queuedAt, refusal }: OutboxItem): SyncState {
  return refusal
    ? { status: 'refused', outboxKey: key, cause: refusal.cause }
    : { status: 'pending', outboxKey: key, queuedAt };
}

function markSynced<Entry>(
  entries: Record<string, Entry>,
): Map<string, Entry & { sync: SyncState }> {
  return new Map(Object.entries(entries).map(([key, entry]) => [key, { ...entry, sync: SYNCED }]));
}

const selectCheckInsByDay = createSelector(
  [(state: RootState) => state.journal.checkIns, selectOutboxItems],
  (checkIns, items) => {
    const entries = markSynced<CheckInContent>(checkIns);
    for (const item of items) {
      if (item.change.type !== 'saveCheckIn') continue;
      entries.set(item.change.checkIn.day, { ...item.change.checkIn, sync: getSyncState(item) });
    }
    return entries;
  },
);

const selectThoughtLogsById = createSelector(
  [(state: RootState) => state.journal.thoughtLogs, selectOutboxItems],
  (thoughtLogs, items) => {
    const entries = markSynced<ThoughtLogContent>(thoughtLogs);
    for (const item of items) {
      const { change } = item;
      const sync = getSyncState(item);
      if (change.type === 'saveThoughtLog') {
        entries.set(change.thoughtLog.id, { ...change.thoughtLog, sync });
      } else if (change.type === 'deleteThoughtLog') {
        const entry = entries.get(change.thoughtLogId);
        if (entry && item.refusal) entries.set(entry.id, { ...entry, sync });
        else entries.delete(change.thoughtLogId);
      }
    }
    return entries;
  },
);

export function selectCheckIn(state: RootState, day: string): CheckInEntry | undefined {
  return selectCheckInsByDay(state).get(day);
}

export function selectThoughtLog(state: RootState, id: string): ThoughtLogEntry | undefined {
  return selectThoughtLogsById(state).get(id);
}

/** The check-ins in memory, oldest first. */
export const selectCheckIns = createSelector([selectCheckInsByDay], (entries): CheckInEntry[] =>
  [...entries.values()].sort((first, second) => (first.day < second.day ? -1 : 1)),
);

/** The thought logs in memory, newest first. */
export const selectThoughtLogs = createSelector(
  [selectThoughtLogsById],
  (entries): ThoughtLogEntry[] => [...entries.values()].sort(compareThoughtLogs),
);

/** Every refused change, whatever its day. */
export const selectRefusedEntries = createSelector([selectOutboxItems], (items): RefusedEntry[] =>
  items.flatMap(({ key, change, refusal }) =>
    refusal ? [{ outboxKey: key, cause: refusal.cause, ...change }] : [],
  ),
);

/** The status of data that the phone does not have in full. */
export function getIncompleteStatus(request: RequestStatus | undefined): LoadStatus {
  if (request === 'offline') return 'notOnPhone';
  return request === 'failed' ? 'error' : 'loading';
}

export function selectMonthStatus({ journal }: RootState, month: string): LoadStatus {
  if (journal.months[month]?.isComplete) return 'ready';
  return getIncompleteStatus(journal.requests[getMonthRequestKey(month)]);
}

export function selectMonthsStatus(state: RootState, months: readonly string[]): LoadStatus {
  const statuses = months.map((month) => selectMonthStatus(state, month));
  return statuses.find((status) => status !== 'ready') ?? 'ready';
}
