/** Reads of the client's own journal: from storage first, then from the server. None rejects. */
import { DEFAULT_PAGE_SIZE } from '@/constants/limits';
import { addMonths, getMonth, getToday } from '@/domain/days';
import { RequestError, toApiError } from '@/services/api-error';
import type { History, ThoughtLog } from '@/types/api';

import type { AppThunk } from '../types';
import { loadStoredMonths } from './cache';
import { loadThoughtList } from './load-thought-list';
import { loadStoredMonthsUntil, trackRead } from './read';
import { selectThoughtLog } from './selectors';
import { getMonthRequestKey, getThoughtLogRequestKey } from './slice';

// The current month and three whole months before it stay readable offline.
const RECENT_MONTH_OFFSETS = [0, -1, -2, -3];

export function loadMonth(month: string): AppThunk {
  return (dispatch) =>
    dispatch(
      trackRead(getMonthRequestKey(month), async (read) => {
        await read.withStorage((storage) => dispatch(loadStoredMonths(storage, [month])));
        const { checkIns, thoughtLogs } = await read.fetchJson<History>('/history', { month });
        // JSON that is not the API's must not mark the month as complete and empty.
        if (!Array.isArray(checkIns)) throw new RequestError({ code: 'offline' });
        await read.applyResponse(
          { checkIns, thoughtLogs, completedMonth: month },
          (log) => getMonth(log.day) === month,
        );
      }),
    );
}

export function loadThoughtLog(id: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      trackRead(getThoughtLogRequestKey(id), async (read) => {
        await dispatch(loadStoredMonthsUntil(read, () => !!selectThoughtLog(getState(), id)));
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

/** Downloads what has to be readable offline. */
export function refreshRecentEntries(): AppThunk {
  return async (dispatch, getState) => {
    const months = RECENT_MONTH_OFFSETS.map((offset) => addMonths(getMonth(getToday()), offset));
    await Promise.all(months.map((month) => dispatch(loadMonth(month))));
    const { requests, thoughtList, thoughtLogs } = getState().journal;
    // Another attempt would fail too, and swap an open list's error message for a skeleton meanwhile.
    const statuses = months.map((month) => requests[getMonthRequestKey(month)]);
    if (statuses.includes('offline') || statuses.includes('failed')) return;
    // Only the list can tell that there are no older logs, or supply a first page of them.
    if (!thoughtList.isComplete && Object.keys(thoughtLogs).length < DEFAULT_PAGE_SIZE) {
      await dispatch(loadThoughtList(DEFAULT_PAGE_SIZE));
    }
  };
}
