import { normalizeLabel } from '@/domain/validation';

import { updateAccount } from '../session/account';
import { selectAccount } from '../session/slice';
import type { AppThunk } from '../types';
import { baseApi } from './base-api';
import type { None } from './base-api';
import { evictClientJournal } from './client-journal';
import { markLinksEnded } from './clients';

const getLinkUrl = (linkId: string) => `/links/${encodeURIComponent(linkId)}`;

function applyEndedLink(linkId: string): AppThunk {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    if (account?.careLink?.id === linkId) {
      const careLink = { ...account.careLink, status: 'ended' as const };
      await dispatch(updateAccount({ ...account, careLink }));
    }
    dispatch(markLinksEnded((row) => row.linkId === linkId));
    dispatch(evictClientJournal(() => true));
  };
}

export const linksApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    changeAlias: build.mutation<{ alias: string | null }, { linkId: string; alias: string }>({
      query: ({ linkId, alias }) => ({
        method: 'PATCH',
        url: getLinkUrl(linkId),
        data: { alias: normalizeLabel(alias) },
      }),
      invalidatesTags: ['Clients'],
    }),
    markLinkViewed: build.mutation<None, string>({
      query: (linkId) => ({ method: 'POST', url: `${getLinkUrl(linkId)}/viewed` }),
      invalidatesTags: ['Clients'],
    }),
    endLink: build.mutation<None, string>({
      query: (linkId) => ({ method: 'POST', url: `${getLinkUrl(linkId)}/end` }),
      invalidatesTags: ['Clients'],
      async onQueryStarted(linkId, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) await dispatch(applyEndedLink(linkId));
      },
    }),
  }),
});

export const { useChangeAliasMutation, useMarkLinkViewedMutation, useEndLinkMutation } = linksApi;
