import { useMemo } from 'react';

import { buildTimeline } from '@/domain/timeline';
import {
  useGetClientCheckInsInfiniteQuery,
  useGetClientThoughtLogsInfiniteQuery,
} from '@/store/api/client-journal';
import type { CheckIn, ThoughtLog } from '@/types/api';

export interface ClientTimeline {
  /** Undefined until both lists have their first page. */
  entries: (CheckIn | ThoughtLog)[] | undefined;
  hasMore: boolean;
  error: unknown;
  /** Whether `error` came from `loadMore`, as opposed to the first load or a refetch. */
  isLoadMoreError: boolean;
  isFetching: boolean;
  fulfilledTimeStamp: number | undefined;
  loadMore: () => void;
}

/** Every check-in and thought log of a client, newest first, a page at a time. */
export function useClientTimeline(clientId: string, options: { skip: boolean }): ClientTimeline {
  const checkIns = useGetClientCheckInsInfiniteQuery({ clientId }, options);
  const thoughtLogs = useGetClientThoughtLogsInfiniteQuery({ clientId }, options);
  const checkInPages = checkIns.currentData?.pages;
  const thoughtLogPages = thoughtLogs.currentData?.pages;
  const timeline = useMemo(
    () =>
      checkInPages &&
      thoughtLogPages &&
      buildTimeline(flattenPages(checkInPages), flattenPages(thoughtLogPages)),
    [checkInPages, thoughtLogPages],
  );
  const failedQuery = [checkIns, thoughtLogs].find(({ error }) => error);

  return {
    entries: timeline?.entries,
    hasMore: Boolean(timeline?.needsCheckIns || timeline?.needsThoughtLogs),
    error: failedQuery?.error,
    isLoadMoreError: failedQuery?.direction === 'forward',
    isFetching: checkIns.isFetching || thoughtLogs.isFetching,
    fulfilledTimeStamp: checkIns.fulfilledTimeStamp,
    loadMore() {
      if (timeline?.needsCheckIns) void checkIns.fetchNextPage();
      if (timeline?.needsThoughtLogs) void thoughtLogs.fetchNextPage();
    },
  };
}

function flattenPages<Entry>(pages: { items: Entry[]; nextCursor: string | null }[]) {
  return {
    items: pages.flatMap(({ items }) => items),
    hasNextPage: Boolean(pages.at(-1)?.nextCursor),
  };
}
