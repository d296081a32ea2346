import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { ApiRequest } from '@/services/api-client';
import { toApiError } from '@/services/api-error';
import type { ApiError } from '@/services/api-error';

import { sendRequest } from '../send-request';

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, api) => {
  try {
    return { data: await api.dispatch(sendRequest(request)) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const REFETCH_OPTIONS = {
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
};
