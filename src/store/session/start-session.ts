/** The ways a session starts: from storage at launch, by sign-in, and by redeeming a code. */
import { addMonths, getMonth, getToday } from '@/domain/days';
import { normalizeEmail } from '@/domain/validation';
import type { AuthSession } from '@/types/api';

import { CHECK_IN_DRAFT_RECORD_NAME, checkInDraftChanged } from '../check-in-draft';
import type { CheckInDraft } from '../check-in-draft';
import { editDraftsRestored, readEditDrafts } from '../edit-drafts';
import { readJournal } from '../journal/cache';
import { journalRestored } from '../journal/slice';
import { getThoughtLogKey, OUTBOX_PREFIX, readOutbox } from '../outbox/items';
import { outboxRestored } from '../outbox/slice';
import { preferencesChanged, readPreferences, selectPreferences } from '../preferences';
import { synchronize, synchronizeJournal } from '../synchronize';
import { THOUGHT_DRAFT_RECORD_NAME, thoughtDraftChanged } from '../thought-draft';
import type { ThoughtDraft } from '../thought-draft';
import type { AppThunk } from '../types';
import { checkInactiveAccounts, clearReminderAndExports, showExpiredSession } from './end-session';
import { selectSession, sessionEnded, sessionStarted, storageFailed } from './slice';

export interface Credentials {
  email: string;
  password: string;
}

/** Reads what the first screen needs. It changes the state only after every read succeeded. */
function loadAccount(session: AuthSession): AppThunk {
  return async (dispatch, _getState, { deviceStorage }) => {
    const storage = await deviceStorage.openAccount(session.account.id);
    const currentMonth = getMonth(getToday());
    const [preferences, outbox, checkInDraft, draft, editDrafts, journal] = await Promise.all([
      readPreferences(storage),
      readOutbox(storage),
      storage.readRecord<CheckInDraft>(CHECK_IN_DRAFT_RECORD_NAME),
      storage.readRecord<ThoughtDraft>(THOUGHT_DRAFT_RECORD_NAME),
      readEditDrafts(storage),
      readJournal(storage, [currentMonth, addMonths(currentMonth, -1)]),
    ]);
    // The process may have died between queueing a log and removing its draft.
    const isDraftSaved =
      draft && outbox.items.some(({ key }) => key === getThoughtLogKey(draft.id));
    if (isDraftSaved) await storage.removeRecords([THOUGHT_DRAFT_RECORD_NAME]);

    dispatch(preferencesChanged(preferences));
    dispatch(outboxRestored(outbox));
    dispatch(checkInDraftChanged(checkInDraft));
    dispatch(thoughtDraftChanged(isDraftSaved ? null : draft));
    dispatch(editDraftsRestored(editDrafts));
    dispatch(journalRestored(journal));
    dispatch(sessionStarted(session));
  };
}

/** Runs `task` under the storage lock, and turns its failure into the `storageError` level. */
function runStorageTask(task: () => Promise<void>): AppThunk {
  return (dispatch, _getState, { deviceStorage, withStorageLock }) =>
    withStorageLock(async () => {
      try {
        await task();
      } catch {
        const unsentEntryCount = await deviceStorage.countRecords(OUTBOX_PREFIX).catch(() => null);
        dispatch(storageFailed({ unsentEntryCount }));
      }
    });
}

/** The launch, and Retry after a storage error. It does not wait for the network. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { deviceStorage }) => {
    await dispatch(
      runStorageTask(async () => {
        if (selectSession(getState())) return;
        const stored = await deviceStorage.readCurrentSession();
        if (!stored) dispatch(sessionEnded({ reason: null }));
        else if (stored.isExpired) dispatch(showExpiredSession(stored.session));
        else await dispatch(loadAccount(stored.session));
      }),
    );
    void dispatch(synchronize());
  };
}

/** Starts afresh after a storage error: removes every account, with its unsent entries. */
export function resetStorage(): AppThunk {
  return (dispatch, _getState, extra) =>
    dispatch(
      runStorageTask(async () => {
        await extra.deviceStorage.removeAllAccounts();
        await clearReminderAndExports(extra);
        dispatch(sessionEnded({ reason: null }));
      }),
    );
}

function authenticate(url: string, { email, password }: Credentials): AppThunk {
  return async (dispatch, getState, extra) => {
    const data = { email: normalizeEmail(email), password };
    const session = await extra.apiClient
      .sendRequest<AuthSession>({ method: 'POST', url, data }, null)
      // A refusal may mean that the account on this phone was deleted from another one.
      .finally(() => void dispatch(checkInactiveAccounts()));
    await dispatch(
      runStorageTask(async () => {
        if (selectSession(getState())) dispatch(sessionEnded({ reason: null }));
        await extra.deviceStorage.activateSession(session);
        await dispatch(loadAccount(session));
        // A reminder outlives an expired session, and may be another account's.
        if (!selectPreferences(getState()).reminder.enabled) await clearReminderAndExports(extra);
      }),
    );
    void dispatch(synchronizeJournal());
  };
}

export function signIn(credentials: Credentials): AppThunk {
  return authenticate('/auth/login', credentials);
}

export function redeemInvitation({
  code,
  ...credentials
}: Credentials & { code: string }): AppThunk {
  return authenticate(`/invitations/${encodeURIComponent(code)}/redeem`, credentials);
}
