import type { AuthSession } from '@/types/api';

import { sendRequest } from '../send-request';
import type { AppThunk } from '../types';
import { updateSession } from './account';
import { selectSession } from './slice';

/** Extends the session and updates the account. It never rejects. */
export function refreshSession(): AppThunk {
  return async (dispatch, getState) => {
    const sessionBeforeRequest = selectSession(getState());
    if (!sessionBeforeRequest) return;
    const session = await dispatch(
      sendRequest<AuthSession>({ method: 'POST', url: '/auth/refresh' }),
    ).catch(() => null);
    // A change that was applied during the request is newer than this response.
    if (session?.account && selectSession(getState()) === sessionBeforeRequest) {
      await dispatch(updateSession(session));
    }
  };
}
