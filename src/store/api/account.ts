import { normalizeEmail, normalizeLabel, normalizeVerificationCode } from '@/domain/validation';
import type { Account } from '@/types/api';

import { updateAccount } from '../session/account';
import type { AppThunk } from '../types';
import { baseApi } from './base-api';
import type { None } from './base-api';

interface AccountMutationLifecycle {
  dispatch: (thunk: AppThunk) => unknown;
  queryFulfilled: Promise<{ data: Account }>;
}

async function storeAccount(_argument: unknown, lifecycle: AccountMutationLifecycle) {
  const result = await lifecycle.queryFulfilled.catch(() => null);
  if (result) await lifecycle.dispatch(updateAccount(result.data));
}

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    changeDisplayName: build.mutation<Account, string>({
      query: (displayName) => ({
        method: 'PATCH',
        url: '/account',
        data: { displayName: normalizeLabel(displayName) },
      }),
      onQueryStarted: storeAccount,
    }),
    changeEmail: build.mutation<Account, { email: string; password: string }>({
      query: ({ email, password }) => ({
        method: 'PUT',
        url: '/account/email',
        data: { email: normalizeEmail(email), password },
      }),
      onQueryStarted: storeAccount,
    }),
    sendEmailCode: build.mutation<None, None>({
      query: () => ({ method: 'POST', url: '/account/email/code' }),
    }),
    confirmEmail: build.mutation<Account, string>({
      query: (verificationCode) => ({
        method: 'POST',
        url: '/account/email/confirm',
        data: { verificationCode: normalizeVerificationCode(verificationCode) },
      }),
      onQueryStarted: storeAccount,
    }),
  }),
});

export const {
  useChangeDisplayNameMutation,
  useChangeEmailMutation,
  useSendEmailCodeMutation,
  useConfirmEmailMutation,
} = accountApi;
