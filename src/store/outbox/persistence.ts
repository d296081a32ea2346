/** Outbox writes: on disk first, then in the state. Callers hold the storage lock. */
import { createTimestamp } from '@/domain/days';
import type { AccountStorage } from '@/services/storage/account-storage';

import type { AppThunk } from '../types';
import { getChangeKey } from './items';
import type { Change, OutboxItem } from './items';
import { itemRemoved, itemStored } from './slice';

export function storeItem(storage: AccountStorage, item: OutboxItem): AppThunk {
  return async (dispatch) => {
    await storage.writeRecord(item.key, item);
    dispatch(itemStored(item));
  };
}

/** Replaces any unsent change to the same entry. */
export function queueChange(storage: AccountStorage, change: Change): AppThunk {
  const key = getChangeKey(change);
  return storeItem(storage, { key, change, queuedAt: createTimestamp(), refusal: null });
}

export function removeItem(storage: AccountStorage, key: string): AppThunk {
  return async (dispatch) => {
    await storage.removeRecords([key]);
    dispatch(itemRemoved(key));
  };
}
