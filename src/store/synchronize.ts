import { appResumed, connectionChanged, selectIsOnline } from './connectivity';
import { refreshRecentEntries } from './journal/load-entries';
import { syncOutbox } from './outbox/sync';
import { checkInactiveAccounts } from './session/end-session';
import { refreshSession } from './session/refresh';
import type { AppThunk } from './types';

/** Sends the outbox and downloads recent entries. It never rejects. */
export function synchronizeJournal(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(syncOutbox()), dispatch(refreshRecentEntries())]);
  };
}

/** Brings the session and the journal up to date with the server. It never rejects. */
export function synchronize(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(checkInactiveAccounts()), dispatch(refreshSession())]);
    await dispatch(synchronizeJournal());
  };
}

export function resumeApp(): AppThunk {
  return (dispatch) => {
    dispatch(appResumed());
    return dispatch(synchronize());
  };
}

export function reportConnection(isOnline: boolean): AppThunk {
  return async (dispatch, getState) => {
    const hasReconnected = isOnline && !selectIsOnline(getState());
    dispatch(connectionChanged(isOnline));
    if (hasReconnected) await dispatch(resumeApp());
  };
}
