import { createSelector } from '@reduxjs/toolkit';

import { compareTimestamps } from '@/domain/days';

import { selectRefusedEntries, type SyncState } from './journal';
import type { Change } from './outbox/items';
import { selectOutboxItems } from './outbox/slice';

export interface UnsentEntry {
  change: Change;
  sync: Exclude<SyncState, { status: 'synced' }>;
}

/** Refused changes, then waiting ones from the oldest. Retries do not reorder the waiting ones. */
export const selectUnsentEntries = createSelector(
  [selectRefusedEntries, selectOutboxItems],
  (refusedEntries, items): UnsentEntry[] => [
    ...refusedEntries.map(({ outboxKey, cause, ...change }): UnsentEntry => ({
      change,
      sync: { status: 'refused', outboxKey, cause },
    })),
    ...items
      .filter((item) => !item.refusal)
      .sort((first, second) => compareTimestamps(first.queuedAt, second.queuedAt))
      .map(({ key, change, queuedAt }): UnsentEntry => ({
        change,
        sync: { status: 'pending', outboxKey: key, queuedAt },
      })),
  ],
);
