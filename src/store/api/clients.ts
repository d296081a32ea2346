import type { ClientSummary } from '@/types/api';

import type { AppThunk } from '../types';
import { baseApi } from './base-api';
import type { None } from './base-api';
import { evictClientJournal } from './client-journal';

export const clientsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getClients: build.query<ClientSummary[], None>({
      query: () => ({ method: 'GET', url: '/clients' }),
      transformResponse: (list: { items: ClientSummary[] }) => list.items,
      providesTags: ['Clients'],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        const activeClients = result.data.filter(({ status }) => status === 'active');
        const activeIds = new Set(activeClients.map(({ clientId }) => clientId));
        dispatch(evictClientJournal((clientId) => !activeIds.has(clientId)));
      },
    }),
  }),
});

/** Closes the open screens of the matching active links at once, whether or not a refetch works. */
export function markLinksEnded(matchesLink: (row: ClientSummary) => boolean): AppThunk<undefined> {
  return (dispatch) => {
    dispatch(
      clientsApi.util.updateQueryData('getClients', undefined, (rows) =>
        rows.map((row) =>
          row.status === 'active' && matchesLink(row)
            ? {
                ...row,
                status: 'ended',
                endedAt: new Date().toISOString(),
                lastCheckInDay: null,
                newEntryCount: 0,
              }
            : row,
        ),
      ),
    );
  };
}

export const { useGetClientsQuery } = clientsApi;
