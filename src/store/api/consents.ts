import type { AcceptedConsent, ConsentText } from '@/types/api';

import { baseApi } from './base-api';
import type { None } from './base-api';

const consentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCurrentConsent: build.query<ConsentText, None>({
      query: () => ({ method: 'GET', url: '/consents/current' }),
      // A cached text may be an outdated version.
      keepUnusedDataFor: 0,
    }),
    getAcceptedConsents: build.query<AcceptedConsent[], None>({
      query: () => ({ method: 'GET', url: '/consents' }),
      transformResponse: (list: { items: AcceptedConsent[] }) => list.items,
    }),
  }),
});

export const { useGetCurrentConsentQuery, useGetAcceptedConsentsQuery } = consentsApi;
