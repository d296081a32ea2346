import type { ClientSummary } from '@/types/api';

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

export const { useGetClientsQuery } = clientsApi;
