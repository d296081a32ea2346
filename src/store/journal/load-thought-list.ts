import { MAX_PAGE_SIZE } from '@/constants/limits';
import { compareTimestamps, getMonth } from '@/domain/days';
import type { ThoughtLogPage } from '@/types/api';

import type { AppThunk } from '../types';
import { loadStoredMonthsUntil, startRead, trackRead } from './read';
import type { Read } from './read';
import { LIST_REQUEST_KEY, listAdvanced } from './slice';
import type { ListPosition } from './slice';

function fetchListPage(read: Read, position: ListPosition | null, limit: number): AppThunk {
  return async (dispatch) => {
    const cursor = position?.nextCursor;
    const page = await read.fetchJson<ThoughtLogPage>('/thoughtlogs', { cursor, limit });
    const newerBound = position?.oldestOccurredAt;
    const olderBound = page.nextCursor === null ? null : (page.items.at(-1)?.occurredAt ?? null);

    const isPastPage = (month: string) => olderBound !== null && month <= getMonth(olderBound);
    await dispatch(loadStoredMonthsUntil(read, isPastPage));
    // The bounds are exclusive: a log that shares their timestamp may be on the adjacent page.
    await read.applyResponse(
      { thoughtLogs: page.items, completesThoughtList: page.nextCursor === null },
      ({ occurredAt }) =>
        (!newerBound || compareTimestamps(occurredAt, newerBound) < 0) &&
        (!olderBound || compareTimestamps(occurredAt, olderBound) > 0),
    );
    const fetchedCount = (position?.fetchedCount ?? 0) + page.items.length;
    const nextPosition = {
      fetchedCount,
      nextCursor: page.nextCursor,
      oldestOccurredAt: olderBound,
    };
    await read.withStorage(async () => dispatch(listAdvanced(nextPosition)));
  };
}

/** Makes the newest `logCount` thought logs available. `refresh` starts from the first page. */
export function loadThoughtList(logCount: number, { refresh = false } = {}): AppThunk {
  return async (dispatch, getState) => {
    const countLogsSince = (month: string) =>
      Object.values(getState().journal.thoughtLogs).filter(({ day }) => day >= month).length;
    // This precedes `trackRead`, so that stored logs appear while an earlier request is stalled.
    const storageRead = dispatch(startRead());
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
