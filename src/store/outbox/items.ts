/** An outbox item is the latest unsent change to one entry, stored as one record. */
import type { CheckInContent } from '@/domain/check-in';
import type { ClockReading } from '@/domain/clock-correction';
import type { ThoughtLogContent } from '@/domain/thought-log';
import type { AccountStorage } from '@/services/storage/account-storage';
import type { ErrorCode } from '@/types/api';

export const OUTBOX_PREFIX = 'outbox/';
const CHECK_IN_PREFIX = `${OUTBOX_PREFIX}check-in/`;

/** `cachedMonth` is the month of the log's confirmed copy, or null if it was never confirmed. */
export type Change =
  | { type: 'saveCheckIn'; checkIn: CheckInContent }
  | { type: 'saveThoughtLog'; thoughtLog: ThoughtLogContent; cachedMonth: string | null }
  | { type: 'deleteThoughtLog'; thoughtLogId: string; cachedMonth: string | null };

export type Refusal =
  | { cause: 'clockSkew'; clockReading: ClockReading }
  | { cause: 'deletedElsewhere' }
  | { cause: 'rejected'; code: ErrorCode };

export interface OutboxItem {
  /** Identifies the entry, and names the record. */
  key: string;
  change: Change;
  queuedAt: string;
  refusal: Refusal | null;
}

export function getCheckInKey(day: string): string {
  return CHECK_IN_PREFIX + day;
}

/** The day that `key` names, or null for a thought log's key. */
export function getCheckInDay(key: string): string | null {
  return key.startsWith(CHECK_IN_PREFIX) ? key.slice(CHECK_IN_PREFIX.length) : null;
}

export function getThoughtLogKey(id: string): string {
  return `${OUTBOX_PREFIX}thought-log/${id}`;
}

export function getChangeKey(change: Change): string {
  switch (change.type) {
    case 'saveCheckIn':
      return getCheckInKey(change.checkIn.day);
    case 'saveThoughtLog':
      return getThoughtLogKey(change.thoughtLog.id);
    case 'deleteThoughtLog':
      return getThoughtLogKey(change.thoughtLogId);
  }
}

export interface StoredOutbox {
  /** Oldest first. */
  items: OutboxItem[];
  /** Corrupt records. They stay in storage until the user discards or replaces them. */
  unreadableKeys: string[];
}

export async function readOutbox(storage: AccountStorage): Promise<StoredOutbox> {
  const keys = storage.listNames(OUTBOX_PREFIX);
  const records = await Promise.all(keys.map((key) => storage.readRecord<OutboxItem>(key)));
  return {
    items: records
      .filter((item) => item !== null)
      .sort((first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt)),
    unreadableKeys: keys.filter((_key, index) => records[index] === null),
  };
}
