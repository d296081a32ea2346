import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../session/slice';
import type { OutboxItem, StoredOutbox } from './items';

export interface OutboxState {
  /** In sending order. */
  items: OutboxItem[];
  unreadableKeys: string[];
  /** Set while the last attempt failed for a reason that may pass. */
  backoff: { failureCount: number; delayMs: number } | null;
}

const initialState: OutboxState = { items: [], unreadableKeys: [], backoff: null };

const omitKey = (items: OutboxItem[], key: string) => items.filter((item) => item.key !== key);

function removeKey(state: OutboxState, key: string): void {
  state.items = omitKey(state.items, key);
  state.unreadableKeys = state.unreadableKeys.filter((unreadableKey) => unreadableKey !== key);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored: (_state, action: PayloadAction<StoredOutbox>) => ({
      ...action.payload,
      backoff: null,
    }),
    itemStored(state, { payload: item }: PayloadAction<OutboxItem>) {
      removeKey(state, item.key);
      state.items = [...state.items, item];
    },
    itemRemoved(state, { payload: key }: PayloadAction<string>) {
      removeKey(state, key);
    },
    attemptSucceeded(state) {
      state.backoff = null;
    },
    attemptFailed(state, { payload }: PayloadAction<{ key: string; delayMs: number }>) {
      const failureCount = (state.backoff?.failureCount ?? 0) + 1;
      state.backoff = { failureCount, delayMs: payload.delayMs };
      // The item goes last, so that one which always fails cannot block the others.
      const failedItems = state.items.filter((item) => item.key === payload.key);
      state.items = [...omitKey(state.items, payload.key), ...failedItems];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectOutboxItems: (state) => state.items,
    selectOutboxItem: (state, key: string) => state.items.find((item) => item.key === key),
    /** Pending and refused changes. */
    selectUnsentCount: (state) => state.items.length,
    selectUnreadableKeys: (state) => state.unreadableKeys,
    selectBackoff: (state) => state.backoff,
  },
});

export const { outboxRestored, itemStored, itemRemoved, attemptSucceeded, attemptFailed } =
  outboxSlice.actions;
export const {
  selectOutboxItems,
  selectOutboxItem,
  selectUnsentCount,
  selectUnreadableKeys,
  selectBackoff,
} = outboxSlice.selectors;
