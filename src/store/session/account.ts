/** Applies the server's latest view of the signed-in account. */
import type { Account, AuthSession } from '@/types/api';

import type { AppThunk } from '../types';
import { selectSession, sessionUpdated } from './slice';

/** Ignores a late response for an account that is no longer signed in. It never rejects. */
export function updateSession(session: AuthSession): AppThunk {
  return async (dispatch, getState, { deviceStorage, withStorageLock }) => {
    const isSignedIn = () => selectSession(getState())?.account.id === session.account.id;
    if (!isSignedIn()) return;
    dispatch(sessionUpdated(session));
    await withStorageLock(async () => {
      // After a failed write the next launch starts from the previous copy and refreshes it.
      if (isSignedIn()) await deviceStorage.updateSession(session).catch(() => undefined);
    });
  };
}

export function updateAccount(account: Account): AppThunk {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (session) await dispatch(updateSession({ token: session.token, account }));
  };
}
