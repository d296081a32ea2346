import type { ApiError } from '@/services/api-error';
import type { Invitation } from '@/types/api';

import { baseApi } from './base-api';

const STATUS_BY_ERROR_CODE: Partial<Record<ApiError['code'], Invitation['status']>> = {
  invitation_used: 'redeemed',
  invitation_invalid: 'revoked',
  invitation_expired: 'expired',
};

export const { useGetInvitationStatusQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** The list holds pending invitations only, so it cannot tell why one has left it. */
    getInvitationStatus: build.query<Invitation['status'], string>({
      async queryFn(code, _api, _options, runQuery) {
        const url = `/invitations/${encodeURIComponent(code)}`;
        const { error } = await runQuery({ method: 'GET', url });
        if (!error) return { data: 'pending' };
        const status = STATUS_BY_ERROR_CODE[error.code];
        return status ? { data: status } : { error };
      },
      providesTags: ['Invitations'],
    }),
  }),
});
