import { useCallback, useEffect, useMemo, useState } from 'react';

import { DEFAULT_PAGE_SIZE } from '@/constants/limits';
import { loadThoughtList } from '@/store/journal/load-thought-list';
import { getIncompleteStatus, selectThoughtLogs } from '@/store/journal/selectors';
import type { LoadStatus, ThoughtLogEntry } from '@/store/journal/selectors';
import { LIST_REQUEST_KEY } from '@/store/journal/slice';

import { useAutomaticRefresh } from './use-automatic-refresh';
import { useAppDispatch, useAppSelector } from './use-store';

export interface ThoughtList {
  /** `ready` as soon as there is a log to show, or it is known that there is none. */
  status: LoadStatus;
  /** Newest first. */
  thoughtLogs: ThoughtLogEntry[];
  /** What follows the last row: `ready` when `loadMore` can add rows, `end` when nothing does. */
  moreStatus: LoadStatus | 'end';
  loadMore: () => void;
  refresh: () => Promise<void>;
}

/** The signed-in client's thought logs, a page at a time, with unsent changes included. */
export function useThoughtList(): ThoughtList {
  const dispatch = useAppDispatch();
  const [rowLimit, setRowLimit] = useState(DEFAULT_PAGE_SIZE);
  const allLogs = useAppSelector(selectThoughtLogs);
  const hasAllLogs = useAppSelector(({ journal }) => journal.thoughtList.isComplete);
  const position = useAppSelector(({ journal }) => journal.listPosition);
  const request = useAppSelector(({ journal }) => journal.requests[LIST_REQUEST_KEY]);

  const refresh = useCallback(
    () => dispatch(loadThoughtList(DEFAULT_PAGE_SIZE, { refresh: true })),
    [dispatch],
  );
  useAutomaticRefresh(refresh);

  // Rows that were requested during another request, or before a refresh, are fetched after it.
  const hasNextPage = position !== null && position.nextCursor !== null;
  const isBehind = request === 'succeeded' && hasNextPage && position.fetchedCount < rowLimit;
  useEffect(() => {
    if (isBehind) void dispatch(loadThoughtList(rowLimit));
  }, [dispatch, isBehind, rowLimit]);

  function getMoreStatus(): ThoughtList['moreStatus'] {
    if (allLogs.length > rowLimit) return 'ready';
    if (request === 'succeeded' && hasNextPage) return isBehind ? 'loading' : 'ready';
    return hasAllLogs ? 'end' : getIncompleteStatus(request);
  }
  const moreStatus = getMoreStatus();

  function loadMore(): void {
    if (moreStatus === 'end' || moreStatus === 'loading') return;
    const nextRowLimit = moreStatus === 'ready' ? rowLimit + DEFAULT_PAGE_SIZE : rowLimit;
    setRowLimit(nextRowLimit);
    void dispatch(loadThoughtList(nextRowLimit));
  }

  const thoughtLogs = useMemo(() => allLogs.slice(0, rowLimit), [allLogs, rowLimit]);
  const status = thoughtLogs.length > 0 || moreStatus === 'end' ? 'ready' : moreStatus;
  return { status, thoughtLogs, moreStatus, loadMore, refresh };
}
