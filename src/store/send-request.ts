import type { ApiRequest } from '@/services/api-client';
import { toApiError } from '@/services/api-error';

import { updateAccount } from './session/account';
import { clearDeletedAccount, expireSession } from './session/end-session';
import { selectAccount, selectSession } from './session/slice';
import type { AppThunk } from './types';

/** Sends `request` as the current session, and applies the refusals that concern the session. */
export function sendRequest<Result>(request: ApiRequest): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { apiClient }) => {
    const session = selectSession(getState());
    try {
      return await apiClient.sendRequest<Result>(request, session?.token ?? null);
    } catch (error) {
      if (!session) throw error;
      const { code } = toApiError(error);
      const account = selectAccount(getState());
      if (code === 'account_deleted') await dispatch(clearDeletedAccount(session.account.id));
      if (code === 'session_expired') await dispatch(expireSession(session.token));
      if (code === 'consent_required' && account?.id === session.account.id) {
        await dispatch(updateAccount({ ...account, consentRequired: true }));
      }
      throw error;
    }
  };
}
