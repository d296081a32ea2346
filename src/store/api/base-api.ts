/** Server data that lives in memory only. Each resource's module injects its endpoints. */
import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery, REFETCH_OPTIONS } from './base-query';

export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery,
  tagTypes: ['Clients', 'Invitations'],
  ...REFETCH_OPTIONS,
  endpoints: () => ({}),
});

/** The result of a 204 response, and the argument of an endpoint that takes none. */
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- RTK Query requires `void`.
export type None = void;
