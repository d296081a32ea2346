/**
 * A psychologist's reads of a client's journal. They are never stored, and they have a cache of
 * their own so that it can be emptied when access ends.
 */
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';

import { listMonths } from '@/domain/days';
import { compareThoughtLogs } from '@/domain/thought-log';
import type { ApiError } from '@/services/api-error';
import type { CheckInPage, History, ThoughtLog, ThoughtLogPage } from '@/types/api';

import type { AppThunk } from '../types';
import { baseApi } from './base-api';
import { baseQuery, REFETCH_OPTIONS } from './base-query';

interface ClientArgument {
  clientId: string;
}

interface QueryLifecycle {
  dispatch: (action: UnknownAction | ReturnType<typeof evictClientJournal>) => void;
  queryFulfilled: Promise<unknown>;
}

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

const clientQueryOptions = {
  providesTags: (_result: unknown, _error: unknown, { clientId }: ClientArgument) => [
    { type: 'Journal' as const, id: clientId },
  ],
  async onQueryStarted({ clientId }: ClientArgument, lifecycle: QueryLifecycle): Promise<void> {
    await lifecycle.queryFulfilled.catch(({ error }: { error?: ApiError }) => {
      if (error?.code !== 'access_denied') return;
      lifecycle.dispatch(evictClientJournal((id) => id === clientId));
      // The link has ended, and the screens learn that from the client list.
      lifecycle.dispatch(baseApi.util.invalidateTags(['Clients']));
    });
  },
};

export const clientJournalApi = createApi({
  reducerPath: 'clientJournalApi',
  baseQuery,
  tagTypes: ['Journal'],
  ...REFETCH_OPTIONS,
  endpoints: (build) => ({
    getClientMonth: build.query<History, ClientArgument & { month: string }>({
      query: ({ clientId, month }) => ({
        method: 'GET',
        url: '/history',
        params: { clientId, month },
      }),
      ...clientQueryOptions,
    }),
    /** Check-ins oldest first and thought logs newest first, including both ends of the range. */
    getClientDayRange: build.query<History, ClientArgument & { firstDay: string; lastDay: string }>(
      {
        async queryFn({ clientId, firstDay, lastDay }, _api, _options, runQuery) {
          const results = await Promise.all(
            listMonths(firstDay, lastDay).map((month) =>
              runQuery({ method: 'GET', url: '/history', params: { clientId, month } }),
            ),
          );
          const error = results.find((result) => result.error)?.error;
          if (error) return { error };
          const histories = results.map((result) => result.data as History);
          const isInRange = ({ day }: { day: string }) => day >= firstDay && day <= lastDay;
          const checkIns = histories.flatMap((history) => history.checkIns).filter(isInRange);
          const thoughtLogs = histories.flatMap((history) => history.thoughtLogs).filter(isInRange);
          checkIns.sort((first, second) => (first.day < second.day ? -1 : 1));
          return { data: { checkIns, thoughtLogs: thoughtLogs.sort(compareThoughtLogs) } };
        },
        ...clientQueryOptions,
      },
    ),
    getClientCheckIns: build.infiniteQuery<CheckInPage, ClientArgument, string | null>({
      infiniteQueryOptions,
      query: ({ queryArg: { clientId }, pageParam: cursor }) => ({
        method: 'GET',
        url: '/checkins',
        params: { clientId, cursor },
      }),
      ...clientQueryOptions,
    }),
    getClientThoughtLogs: build.infiniteQuery<ThoughtLogPage, ClientArgument, string | null>({
      infiniteQueryOptions,
      query: ({ queryArg: { clientId }, pageParam: cursor }) => ({
        method: 'GET',
        url: '/thoughtlogs',
        params: { clientId, cursor },
      }),
      ...clientQueryOptions,
    }),
    getClientThoughtLog: build.query<ThoughtLog, ClientArgument & { id: string }>({
      query: ({ clientId, id }) => ({
        method: 'GET',
        url: `/thoughtlogs/${encodeURIComponent(id)}`,
        params: { clientId },
      }),
      ...clientQueryOptions,
    }),
  }),
});

interface CachedQuery {
  data?: unknown;
  originalArgs?: unknown;
}

/**
 * Empties the cache if it holds entries of a client that `matchesClient`. Invalidation would not
 * do: a query keeps its previous data when its refetch is refused.
 */
export function evictClientJournal(
  matchesClient: (clientId: string) => boolean,
): ThunkAction<void, unknown, unknown, UnknownAction> {
  return (dispatch, getState) => {
    const state = getState() as { clientJournalApi: { queries: Record<string, CachedQuery> } };
    const hasCachedEntries = Object.values(state.clientJournalApi.queries).some(
      ({ data, originalArgs }) => data && matchesClient((originalArgs as ClientArgument).clientId),
    );
    if (hasCachedEntries) dispatch(clientJournalApi.util.resetApiState());
  };
}

/** Refetches the subscribed queries of `clientId`, and resolves once they have settled. */
export function refetchClientJournal(clientId: string): AppThunk {
  return async (dispatch) => {
    dispatch(clientJournalApi.util.invalidateTags([{ type: 'Journal', id: clientId }]));
    await Promise.all(dispatch(clientJournalApi.util.getRunningQueriesThunk()));
  };
}

export const {
  useGetClientMonthQuery,
  useGetClientDayRangeQuery,
  useGetClientCheckInsInfiniteQuery,
  useGetClientThoughtLogsInfiniteQuery,
  useGetClientThoughtLogQuery,
} = clientJournalApi;
