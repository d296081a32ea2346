/** Reads of the client's own journal: from storage first, then from the server. None rejects. */
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@/constants/limits';
import { addMonths, compareTimestamps, getMonth, getToday } from '@/domain/days';
import type { ApiRequest } from '@/services/api-client';
import { toApiError } from '@/services/api-error';
import type { AccountStorage } from '@/services/storage/account-storage';
import type { History, ThoughtLog, ThoughtLogPage } from '@/types/api';

import { withAccountStorage } from '../account-storage';
import { sendRequest } from '../send-request';
import { selectAccessLevel, selectAccount } from '../session/slice';
import type { AppThunk } from '../types';
import { listStoredMonths, loadStoredMonths, markListComplete, updateCache } from './cache';
import {
  getMonthRequestKey,
  getThoughtLogRequestKey,
  LIST_REQUEST_KEY,
  listAdvanced,
  requestChanged,
} from './slice';
import type { JournalUpdate, ListPosition, RequestStatus } from './slice';

// The current month and three whole months before it stay readable offline.
const RECENT_MONTH_OFFSETS = [0, -1, -2, -3];

/** The steps of one read, bound to the account that started it. */
interface Read {
  withStorage(task: (storage: AccountStorage) => Promise<void>): Promise<void>;
  fetchJson<Result>(url: string, params?: ApiRequest['params']): Promise<Result>;
  /** Applies a response. Cached logs that `isCovered` and that it omits were deleted or moved. */
  applyResponse(update: JournalUpdate, isCovered: (log: ThoughtLog) => boolean): Promise<void>;
}

function startRead(accountId: string | undefined): AppThunk<Read> {
  return (dispatch, getState) => {
    const writeCountAtStart = getState().journal.writtenThoughtLogIds.length;
    const withStorage: Read['withStorage'] = (task) =>
      dispatch(withAccountStorage(accountId, task));
    return {
      withStorage,
      fetchJson: (url, params) => dispatch(sendRequest({ method: 'GET', url, params })),
      applyResponse: (update, isCovered) =>
        withStorage((storage) => {
          const { journal } = getState();
          // The response may predate the writes that were confirmed while it was under way.
          const writtenIds = new Set(journal.writtenThoughtLogIds.slice(writeCountAtStart));
          const receivedIds = new Set(update.thoughtLogs?.map(({ id }) => id));
          const thoughtLogs = update.thoughtLogs?.filter(({ id }) => !writtenIds.has(id));
          const removedThoughtLogIds = Object.values(journal.thoughtLogs)
            .filter((log) => isCovered(log) && !receivedIds.has(log.id) && !writtenIds.has(log.id))
            .map(({ id }) => id);
          return dispatch(updateCache(storage, { ...update, thoughtLogs, removedThoughtLogIds }));
        }),
    };
  };
}

/** Records the status of `task` under `key`. Does nothing while the same read is running. */
function trackRead(key: string, task: (read: Read) => Promise<void>): AppThunk {
  return async (dispatch, getState) => {
    if (selectAccessLevel(getState()) !== 'client') return;
    if (getState().journal.requests[key] === 'loading') return;
    const accountId = selectAccount(getState())?.id;
    dispatch(requestChanged({ key, status: 'loading' }));
    const status = await task(dispatch(startRead(accountId))).then(
      (): RequestStatus => 'succeeded',
      (error: unknown) => (toApiError(error).code === 'offline' ? 'offline' : 'failed'),
    );
    if (selectAccount(getState())?.id === accountId) dispatch(requestChanged({ key, status }));
  };
}

export function loadMonth(month: string): AppThunk {
  return (dispatch) =>
    dispatch(
      trackRead(getMonthRequestKey(month), async (read) => {
        await read.withStorage((storage) => dispatch(loadStoredMonths(storage, [month])));
        const { checkIns, thoughtLogs } = await read.fetchJson<History>('/history', { month });
        await read.applyResponse(
          { checkIns: [...checkIns], thoughtLogs: [...thoughtLogs], completedMonth: month },
          (log) => getMonth(log.day) === month,
        );
      }),
    );
}

/** Reads stored months, newest first, until `isEnough` holds for the last one read. */
function loadStoredMonthsUntil(read: Read, isEnough: (month: string) => boolean): AppThunk {
  return (dispatch) =>
    read.withStorage(async (storage) => {
      for (const month of listStoredMonths(storage)) {
        await dispatch(loadStoredMonths(storage, [month]));
        if (isEnough(month)) return;
      }
    });
}

export function loadThoughtLog(id: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      trackRead(getThoughtLogRequestKey(id), async (read) => {
        await dispatch(loadStoredMonthsUntil(read, () => id in getState().journal.thoughtLogs));
        const thoughtLogs = await read
          .fetchJson<ThoughtLog>(`/thoughtlogs/${encodeURIComponent(id)}`)
          .then(
            (thoughtLog) => [thoughtLog],
            (error: unknown) => {
              const { code } = toApiError(error);
              if (code === 'not_found' || code === 'thought_log_deleted') return [];
              throw error;
            },
          );
        await read.applyResponse({ thoughtLogs }, (log) => log.id === id);
      }),
    );
}

function fetchListPage(read: Read, position: ListPosition | null, limit: number): AppThunk {
  return async (dispatch, getState) => {
    const cursor = position?.nextCursor;
    const page = await read.fetchJson<ThoughtLogPage>('/thoughtlogs', { cursor, limit });
    const newerBound = position?.oldestOccurredAt;
    const olderBound = page.nextCursor === null ? null : (page.items.at(-1)?.occurredAt ?? null);

    const isPastPage = (month: string) => olderBound !== null && month <= getMonth(olderBound);
    await dispatch(loadStoredMonthsUntil(read, isPastPage));
    // The bounds are exclusive: a log that shares their timestamp may be on the adjacent page.
    await read.applyResponse(
      { thoughtLogs: page.items },
      ({ occurredAt }) =>
        (!newerBound || compareTimestamps(occurredAt, newerBound) < 0) &&
        (!olderBound || compareTimestamps(occurredAt, olderBound) > 0),
    );
    await read.withStorage(async (storage) => {
      const isNewlyComplete = page.nextCursor === null && !getState().journal.hasAllThoughtLogs;
      const fetchedCount = (position?.fetchedCount ?? 0) + page.items.length;
      dispatch(
        listAdvanced({ fetchedCount, nextCursor: page.nextCursor, oldestOccurredAt: olderBound }),
      );
      if (isNewlyComplete) await markListComplete(storage);
    });
  };
}

/** Makes the newest `logCount` thought logs available. `refresh` starts from the first page. */
export function loadThoughtList(logCount: number, { refresh = false } = {}): AppThunk {
  return async (dispatch, getState) => {
    const countLogsSince = (month: string) =>
      Object.values(getState().journal.thoughtLogs).filter(({ day }) => day >= month).length;
    // This precedes `trackRead`, so that stored logs appear while an earlier request is stalled.
    const storageRead = dispatch(startRead(selectAccount(getState())?.id));
    await dispatch(
      loadStoredMonthsUntil(storageRead, (month) => countLogsSince(month) > logCount),
    ).catch(() => undefined);

    await dispatch(
      trackRead(LIST_REQUEST_KEY, async (read) => {
        let position = refresh ? null : getState().journal.listPosition;
        while (!position || (position.nextCursor !== null && position.fetchedCount < logCount)) {
          const limit = Math.min(logCount - (position?.fetchedCount ?? 0), MAX_PAGE_SIZE);
          await dispatch(fetchListPage(read, position, limit));
          position = getState().journal.listPosition;
        }
      }),
    );
  };
}

/** Downloads what has to be readable offline. */
export function refreshRecentEntries(): AppThunk {
  return async (dispatch) => {
    const currentMonth = getMonth(getToday());
    await Promise.all([
      ...RECENT_MONTH_OFFSETS.map((offset) => dispatch(loadMonth(addMonths(currentMonth, offset)))),
      dispatch(loadThoughtList(DEFAULT_PAGE_SIZE, { refresh: true })),
    ]);
  };
}
