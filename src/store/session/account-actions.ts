/** Requests that change what the signed-in account may do. Each needs a connection. */
import { toApiError } from '@/services/api-error';
import type { Account, AuthSession } from '@/types/api';

import { sendRequest } from '../send-request';
import { synchronizeJournal } from '../synchronize';
import type { AppThunk } from '../types';
import { updateAccount, updateSession } from './account';
import { clearDeletedAccount, signOut } from './end-session';
import { refreshSession } from './refresh';
import { passwordChangeToggled, selectAccount, selectSignOutReason } from './slice';

export function acceptInvitation(code: string): AppThunk {
  return async (dispatch) => {
    const url = `/invitations/${encodeURIComponent(code)}/accept`;
    await dispatch(updateAccount(await dispatch(sendRequest<Account>({ method: 'POST', url }))));
  };
}

export function acceptConsent(version: string): AppThunk {
  return async (dispatch) => {
    const account = await dispatch(
      sendRequest<Account>({ method: 'POST', url: '/consents', data: { version } }),
    );
    await dispatch(updateAccount(account));
    void dispatch(synchronizeJournal());
  };
}

/** Signs out. The server deletes the account only if it never accepted any version. */
export function declineConsent(): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(sendRequest({ method: 'POST', url: '/consents/decline' }));
    } catch (error) {
      // An earlier attempt succeeded and its response was lost.
      if (toApiError(error).code === 'account_deleted') return;
      throw error;
    }
    await dispatch(signOut('consentDeclined'));
  };
}

/** Ends every other session of the account, and continues this one with a new token. */
export function changePassword(data: { currentPassword: string; newPassword: string }): AppThunk {
  return async (dispatch) => {
    dispatch(passwordChangeToggled(true));
    try {
      const session = await dispatch(
        sendRequest<AuthSession>({ method: 'PUT', url: '/account/password', data }),
      );
      await dispatch(updateSession(session));
    } catch (error) {
      // The session ignores `session_expired` during the change, so it has to ask again.
      if (toApiError(error).code === 'session_expired') void dispatch(refreshSession());
      throw error;
    } finally {
      dispatch(passwordChangeToggled(false));
    }
    void dispatch(synchronizeJournal());
  };
}

/** Rejects, keeping everything, unless the server confirms that the account is gone. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    if (!account) return;
    try {
      await dispatch(sendRequest({ method: 'DELETE', url: '/account' }));
      await dispatch(clearDeletedAccount(account.id));
    } catch (error) {
      // The deletion may have been committed and its response lost.
      await dispatch(refreshSession());
      if (selectSignOutReason(getState()) !== 'accountDeleted') throw error;
    }
  };
}
