/** The client's confirmed entries that are in memory. Selectors lay the outbox over them. */
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { compareTimestamps } from '@/domain/days';
import type { CheckIn, ThoughtLog } from '@/types/api';

import { sessionEnded } from '../session/slice';

export type RequestStatus = 'loading' | 'succeeded' | 'offline' | 'failed';

export interface StoredMonth {
  /** Whether the whole month was ever downloaded, as opposed to single entries of it. */
  isComplete: boolean;
  checkIns: CheckIn[];
  thoughtLogs: ThoughtLog[];
}

export interface ThoughtListRecord {
  /** Whether the list was ever downloaded to its end. */
  isComplete: boolean;
  /** Keeps a deleted log from returning with a slow response or an outdated stored month. */
  deletedIds: string[];
}

export interface StoredJournal {
  months: Record<string, StoredMonth>;
  thoughtList: ThoughtListRecord | null;
}

export interface JournalUpdate {
  checkIns?: CheckIn[];
  thoughtLogs?: ThoughtLog[];
  deletedThoughtLogId?: string;
  completedMonth?: string;
  completesThoughtList?: boolean;
}

/** How far the thought list was downloaded since its first page. */
export interface ListPosition {
  fetchedCount: number;
  /** Null after the last page. */
  nextCursor: string | null;
  oldestOccurredAt: string | null;
}

export interface JournalState {
  checkIns: Record<string, CheckIn>;
  thoughtLogs: Record<string, ThoughtLog>;
  /** The months that were read from storage. Only these may be written back. */
  months: Record<string, { isComplete: boolean }>;
  thoughtList: ThoughtListRecord;
  listPosition: ListPosition | null;
  requests: Record<string, RequestStatus>;
}

const initialState: JournalState = {
  checkIns: {},
  thoughtLogs: {},
  months: {},
  thoughtList: { isComplete: false, deletedIds: [] },
  listPosition: null,
  requests: {},
};

function storeIfNewer<Entry extends { updatedAt: string }>(
  entries: Record<string, Entry>,
  key: string,
  entry: Entry,
): void {
  const current = entries[key];
  if (!current || compareTimestamps(entry.updatedAt, current.updatedAt) > 0) entries[key] = entry;
}

function mergeEntries(state: JournalState, { checkIns, thoughtLogs }: JournalUpdate): void {
  checkIns?.forEach((checkIn) => storeIfNewer(state.checkIns, checkIn.day, checkIn));
  thoughtLogs
    ?.filter(({ id }) => !state.thoughtList.deletedIds.includes(id))
    .forEach((thoughtLog) => storeIfNewer(state.thoughtLogs, thoughtLog.id, thoughtLog));
}

function mergeMonths(state: JournalState, months: StoredJournal['months']): void {
  for (const [month, storedMonth] of Object.entries(months)) {
    state.months[month] = { isComplete: storedMonth.isComplete };
    mergeEntries(state, storedMonth);
  }
}

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    journalRestored(state, { payload }: PayloadAction<StoredJournal>) {
      if (payload.thoughtList) state.thoughtList = payload.thoughtList;
      mergeMonths(state, payload.months);
    },
    monthsRead(state, { payload }: PayloadAction<StoredJournal['months']>) {
      mergeMonths(state, payload);
    },
    journalUpdated(state, { payload: update }: PayloadAction<JournalUpdate>) {
      mergeEntries(state, update);
      const { deletedIds } = state.thoughtList;
      if (update.deletedThoughtLogId && !deletedIds.includes(update.deletedThoughtLogId)) {
        Reflect.deleteProperty(state.thoughtLogs, update.deletedThoughtLogId);
        deletedIds.push(update.deletedThoughtLogId);
      }
      if (update.completesThoughtList) state.thoughtList.isComplete = true;
      if (update.completedMonth) state.months[update.completedMonth] = { isComplete: true };
    },
    listAdvanced(state, { payload: position }: PayloadAction<ListPosition>) {
      state.listPosition = position;
    },
    requestChanged(state, { payload }: PayloadAction<{ key: string; status: RequestStatus }>) {
      state.requests[payload.key] = payload.status;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { journalRestored, monthsRead, journalUpdated, listAdvanced, requestChanged } =
  journalSlice.actions;

export const LIST_REQUEST_KEY = 'list';

export function getMonthRequestKey(month: string): string {
  return `month/${month}`;
}

export function getThoughtLogRequestKey(id: string): string {
  return `thought-log/${id}`;
}
