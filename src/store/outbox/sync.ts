/** Sends the outbox, one item at a time. */
import { toApiError } from '@/services/api-error';
import { computeRetryDelay } from '@/services/retry-delay';

import { withAccountStorage } from '../account-storage';
import { loadStoredMonths, updateCache } from '../journal/cache';
import { selectAccessLevel, selectAccount } from '../session/slice';
import type { AppThunk, RootState } from '../types';
import type { OutboxItem } from './items';
import { removeItem, storeItem } from './persistence';
import { sendChange } from './send-change';
import {
  attemptFailed,
  attemptSucceeded,
  selectBackoff,
  selectOutboxItem,
  selectOutboxItems,
} from './slice';

/** An expired session or a missing consent pauses the outbox. */
function selectNextItem(state: RootState): OutboxItem | undefined {
  if (selectAccessLevel(state) !== 'client') return undefined;
  return selectOutboxItems(state).find((item) => !item.refusal);
}

function syncItem(item: OutboxItem): AppThunk {
  return async (dispatch, getState) => {
    const accountId = selectAccount(getState())?.id;
    const { change } = item;
    const { update, refusal } = await dispatch(sendChange(change));
    await dispatch(
      withAccountStorage(accountId, async (storage) => {
        if (change.type !== 'saveCheckIn' && change.cachedMonth) {
          await dispatch(loadStoredMonths(storage, [change.cachedMonth]));
        }
        await dispatch(updateCache(storage, update));
        // An edit made during the request replaced the item, and still has to be sent.
        if (selectOutboxItem(getState(), item.key) !== item) return;
        await dispatch(
          refusal ? storeItem(storage, { ...item, refusal }) : removeItem(storage, item.key),
        );
      }),
    );
  };
}

/** Stops at the first failure and sets the backoff, whose timer `useStoreLifecycle` runs. */
export function syncOutbox(): AppThunk {
  return (dispatch, getState, { enqueueSync }) =>
    enqueueSync(async () => {
      for (let item = selectNextItem(getState()); item; item = selectNextItem(getState())) {
        try {
          await dispatch(syncItem(item));
          dispatch(attemptSucceeded());
        } catch (error) {
          const failureCount = selectBackoff(getState())?.failureCount ?? 0;
          const delayMs = computeRetryDelay(failureCount, toApiError(error).retryAfterSeconds);
          if (selectNextItem(getState())) dispatch(attemptFailed({ key: item.key, delayMs }));
          return;
        }
      }
    });
}
