/** What every read of the client's own journal shares: its account, its status and its merge. */
import type { ApiRequest } from '@/services/api-client';
import { toApiError } from '@/services/api-error';
import type { ThoughtLog } from '@/types/api';

import { withAccountStorage } from '../account-storage';
import type { StorageTask } from '../account-storage';
import { sendChange } from '../outbox/send-change';
import { sendRequest } from '../send-request';
import { selectAccessLevel, selectAccount } from '../session/slice';
import type { AppThunk } from '../types';
import { listStoredMonths, loadStoredMonths, updateCache } from './cache';
import { listMissingChanges } from './missing-changes';
import { requestChanged } from './slice';
import type { JournalUpdate, RequestStatus } from './slice';

/** The steps of one read, bound to the account that started it. */
export interface Read {
  withStorage<Result>(task: StorageTask<Result>): Promise<Result>;
  fetchJson<Result>(url: string, params?: ApiRequest['params']): Promise<Result>;
  /** `isCovered` selects the cached logs that the response should contain. */
  applyResponse(update: JournalUpdate, isCovered: (log: ThoughtLog) => boolean): Promise<void>;
}

export function startRead(): AppThunk<Read> {
  return (dispatch, getState) => {
    const accountId = selectAccount(getState())?.id;
    const withStorage: Read['withStorage'] = (task) =>
      dispatch(withAccountStorage(accountId, task));
    const applyUpdate = (update: JournalUpdate) =>
      withStorage((storage) => dispatch(updateCache(storage, update)));
    // A request after a change of account would carry the other account's token.
    const isSignedIn = () => selectAccount(getState())?.id === accountId;

    return {
      withStorage,
      fetchJson: (url, params) => dispatch(sendRequest({ method: 'GET', url, params })),
      async applyResponse(update, isCovered) {
        await applyUpdate(update);
        for (const change of listMissingChanges(getState().journal, update, isCovered)) {
          // After a failure the next read finds the remaining changes again.
          const outcome = isSignedIn() && (await dispatch(sendChange(change)).catch(() => null));
          if (!outcome) return;
          await applyUpdate(outcome.update);
        }
      },
    };
  };
}

/** Records the status of `task` under `key`. Does nothing while the same read is running. */
export function trackRead(key: string, task: (read: Read) => Promise<void>): AppThunk {
  return async (dispatch, getState) => {
    if (selectAccessLevel(getState()) !== 'client') return;
    if (getState().journal.requests[key] === 'loading') return;
    const accountId = selectAccount(getState())?.id;
    dispatch(requestChanged({ key, status: 'loading' }));
    const status = await task(dispatch(startRead())).then(
      (): RequestStatus => 'succeeded',
      (error: unknown) => (toApiError(error).code === 'offline' ? 'offline' : 'failed'),
    );
    if (selectAccount(getState())?.id === accountId) dispatch(requestChanged({ key, status }));
  };
}

/** Reads stored months, newest first, until `isEnough` holds for the last one read. */
export function loadStoredMonthsUntil(read: Read, isEnough: (month: string) => boolean): AppThunk {
  return async (dispatch) => {
    const months = await read.withStorage(async (storage) => listStoredMonths(storage));
    for (const month of months) {
      // The lock is taken for each month, so that a save never waits for a long scan.
      await read.withStorage((storage) => dispatch(loadStoredMonths(storage, [month])));
      if (isEnough(month)) return;
    }
  };
}
