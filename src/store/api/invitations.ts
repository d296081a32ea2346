import { normalizeLabel } from '@/domain/validation';
import type { Invitation, InvitationPreview } from '@/types/api';

import { baseApi } from './base-api';
import type { None } from './base-api';

const invitationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getInvitationPreview: build.query<InvitationPreview, string>({
      query: (code) => ({ method: 'GET', url: `/invitations/${encodeURIComponent(code)}` }),
      keepUnusedDataFor: 0,
    }),
    getInvitations: build.query<Invitation[], None>({
      query: () => ({ method: 'GET', url: '/invitations' }),
      transformResponse: (list: { items: Invitation[] }) => list.items,
      providesTags: ['Invitations'],
    }),
    createInvitation: build.mutation<Invitation, { alias: string }>({
      query: ({ alias }) => ({
        method: 'POST',
        url: '/invitations',
        data: { alias: normalizeLabel(alias) },
      }),
      invalidatesTags: ['Invitations'],
    }),
    revokeInvitation: build.mutation<None, string>({
      query: (id) => ({ method: 'DELETE', url: `/invitations/${encodeURIComponent(id)}` }),
      invalidatesTags: ['Invitations'],
      // The refetch may be slow or fail, and a revoked link must not be offered meanwhile.
      async onQueryStarted(id, { dispatch, queryFulfilled }): Promise<void> {
        if (!(await queryFulfilled.catch(() => null))) return;
        dispatch(
          invitationsApi.util.updateQueryData('getInvitations', undefined, (invitations) =>
            invitations.filter((invitation) => invitation.id !== id),
          ),
        );
      },
    }),
  }),
});

export const {
  useGetInvitationPreviewQuery,
  useGetInvitationsQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
} = invitationsApi;
