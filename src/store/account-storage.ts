import type { AccountStorage } from '@/services/storage/account-storage';

import { selectAccount } from './session/slice';
import type { AppDispatch, AppThunk, RootState } from './types';

export type StorageTask<Result> = (
  storage: AccountStorage,
  dispatch: AppDispatch,
  getState: () => RootState,
) => Promise<Result>;

/**
 * Runs `task` under the storage lock. Rejects unless `accountId` is still signed in by then, so
 * that late work never reaches another account's state or recreates removed records.
 */
export function withAccountStorage<Result>(
  accountId: string | undefined,
  task: StorageTask<Result>,
): AppThunk<Promise<Result>> {
  return (dispatch, getState, { deviceStorage, withStorageLock }) =>
    withStorageLock(async () => {
      if (!accountId || selectAccount(getState())?.id !== accountId) {
        throw new Error('accountId is not the signed-in account');
      }
      return task(await deviceStorage.openAccount(accountId), dispatch, getState);
    });
}

/** `withAccountStorage` for the account that is signed in at the time of the call. */
export function withCurrentStorage<Result>(task: StorageTask<Result>): AppThunk<Promise<Result>> {
  return (dispatch, getState) => dispatch(withAccountStorage(selectAccount(getState())?.id, task));
}
