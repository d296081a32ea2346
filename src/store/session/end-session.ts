/** The ways a session ends, and what each leaves on the phone. */
import { toApiError } from '@/services/api-error';
import type { AuthSession } from '@/types/api';

import { withCurrentStorage } from '../account-storage';
import { EDIT_DRAFT_PREFIX } from '../edit-drafts';
import { OUTBOX_PREFIX } from '../outbox/items';
import { PREFERENCES_RECORD_NAME } from '../preferences';
import { THOUGHT_DRAFT_RECORD_NAME } from '../thought-draft';
import type { AppThunk, ThunkExtra } from '../types';
import {
  selectAccount,
  selectExpiredAccount,
  selectIsChangingPassword,
  selectSession,
  sessionEnded,
} from './slice';
import type { SignOutReason } from './slice';

/** A failure here must not keep the user signed in. */
export async function clearReminderAndExports(extra: ThunkExtra): Promise<void> {
  await Promise.allSettled([
    extra.reminderScheduler.cancelReminder(),
    extra.exportFiles.deleteTemporaryFiles(),
  ]);
}

export function showExpiredSession({ account }: AuthSession): ReturnType<typeof sessionEnded> {
  const expiredAccount = { id: account.id, email: account.email };
  return sessionEnded({ reason: 'sessionExpired', expiredAccount });
}

/** Returns to sign-in and keeps every record. Ignores a refusal of a token that was replaced. */
export function expireSession(refusedToken: string): AppThunk {
  return (dispatch, getState, { deviceStorage, withStorageLock }) =>
    withStorageLock(async () => {
      const session = selectSession(getState());
      // A password change revokes the token before its response delivers the next one.
      if (session?.token !== refusedToken || selectIsChangingPassword(getState())) return;
      dispatch(showExpiredSession(session));
      // After a failed write the next launch gets the same refusal.
      await deviceStorage.expireCurrentSession().catch(() => undefined);
    });
}

/** Removes all of `accountId` from the phone. Only proof of the deletion may lead here. */
export function clearDeletedAccount(accountId: string): AppThunk {
  return (dispatch, getState, extra) =>
    extra.withStorageLock(async () => {
      // After a failed removal the stored token gets `account_deleted` again.
      await extra.deviceStorage.removeAccount(accountId).catch(() => undefined);
      const currentAccount = selectAccount(getState()) ?? selectExpiredAccount(getState());
      if (currentAccount?.id !== accountId) return;
      await clearReminderAndExports(extra);
      dispatch(sessionEnded({ reason: 'accountDeleted' }));
    });
}

function checkInactiveAccount({ token, account }: AuthSession): AppThunk {
  return async (dispatch, getState, { apiClient, deviceStorage, withStorageLock }) => {
    const errorCode = await apiClient
      .sendRequest({ method: 'POST', url: '/auth/logout' }, token)
      .then(
        () => null,
        (error: unknown) => toApiError(error).code,
      );
    if (errorCode === 'account_deleted') return dispatch(clearDeletedAccount(account.id));
    if (errorCode !== null && errorCode !== 'session_expired') return;
    await withStorageLock(async () => {
      const currentAccount = selectAccount(getState()) ?? selectExpiredAccount(getState());
      if (currentAccount?.id === account.id || (await deviceStorage.hasRecords(account.id))) return;
      await deviceStorage.removeAccount(account.id);
    });
  };
}

/**
 * Presents the tokens of expired and signed-out accounts to the server. This completes a sign-out
 * made offline, and reveals a deletion made on another phone. It never rejects.
 */
export function checkInactiveAccounts(): AppThunk {
  return async (dispatch, _getState, { deviceStorage, withStorageLock }) => {
    const sessions = await withStorageLock(deviceStorage.listInactiveSessions).catch(() => []);
    await Promise.allSettled(sessions.map((session) => dispatch(checkInactiveAccount(session))));
  };
}

/** Needs no connection. Unsent entries and thought drafts stay, encrypted, for the next sign-in. */
export function signOut(reason: SignOutReason | null = null): AppThunk {
  return async (dispatch, _getState, extra) => {
    await dispatch(
      withCurrentStorage(async (storage) => {
        const isUnsent = (name: string) =>
          name.startsWith(OUTBOX_PREFIX) ||
          name.startsWith(EDIT_DRAFT_PREFIX) ||
          name === THOUGHT_DRAFT_RECORD_NAME;
        await storage.removeRecords(
          storage.listNames().filter((name) => !isUnsent(name) && name !== PREFERENCES_RECORD_NAME),
        );
        await extra.deviceStorage.deactivateCurrentSession();
        // The app lock's setting goes last, or an interrupted sign-out would bypass the lock.
        await storage.removeRecords([PREFERENCES_RECORD_NAME]).catch(() => undefined);
        await clearReminderAndExports(extra);
        dispatch(sessionEnded({ reason }));
      }),
    );
    void dispatch(checkInactiveAccounts());
  };
}
