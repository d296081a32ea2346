/** What the user can do about a refused entry. Each does nothing if it is no longer refused. */
import type { CheckInContent } from '@/domain/check-in';
import { correctTimestamp } from '@/domain/clock-correction';
import {
  compareTimestamps,
  createTimestamp,
  getMonth,
  getTimestampDay,
  shiftTimestamp,
} from '@/domain/days';
import type { AccountStorage } from '@/services/storage/account-storage';

import { loadMonth } from '../journal/load-entries';
import { selectCheckIn } from '../journal/selectors';
import type { AppThunk, RootState } from '../types';
import { getChangeKey } from './items';
import type { Change } from './items';
import { queueChange, removeItem } from './persistence';
import { editOutbox, selectCheckInUpdatedAt, selectThoughtLogUpdatedAt } from './save-entries';
import { selectOutboxItem, selectUnreadableKeys } from './slice';

export interface ClockCorrection {
  /** The day that the entry moves to. */
  day: string;
  /** Another check-in on that day, which the corrected one would replace. */
  replacedCheckIn: CheckInContent | null;
}

/** Stores `change` before it removes the item `key`, so that a crash in between loses nothing. */
function replaceItem(storage: AccountStorage, key: string, change: Change): AppThunk {
  return async (dispatch) => {
    await dispatch(queueChange(storage, change));
    if (getChangeKey(change) !== key) await dispatch(removeItem(storage, key));
  };
}

export function retryEntry(key: string): AppThunk {
  return editOutbox(async (storage, dispatch, getState) => {
    const item = selectOutboxItem(getState(), key);
    if (item?.refusal) await dispatch(queueChange(storage, item.change));
  });
}

export function discardEntry(key: string): AppThunk {
  return editOutbox(async (storage, dispatch, getState) => {
    if (selectOutboxItem(getState(), key)?.refusal) await dispatch(removeItem(storage, key));
  });
}

export function discardUnreadableEntries(): AppThunk {
  return editOutbox(async (storage, dispatch, getState) => {
    for (const key of selectUnreadableKeys(getState())) await dispatch(removeItem(storage, key));
  });
}

/** Queues the text of a log that was deleted elsewhere under a new id, and resolves to that id. */
export function saveThoughtLogAsNew(key: string): AppThunk<Promise<string | null>> {
  return (dispatch, getState, { cipher }) =>
    dispatch(
      editOutbox(async (storage) => {
        const item = selectOutboxItem(getState(), key);
        if (!item?.refusal || item.change.type !== 'saveThoughtLog') return null;
        const id = cipher.generateUuid();
        const thoughtLog = { ...item.change.thoughtLog, id, updatedAt: createTimestamp() };
        await dispatch(
          replaceItem(storage, key, { ...item.change, thoughtLog, cachedMonth: null }),
        );
        return id;
      }),
    );
}

function selectCorrectedChange(state: RootState, key: string): Change | null {
  const item = selectOutboxItem(state, key);
  if (item?.refusal?.cause !== 'clockSkew') return null;
  const { change } = item;
  const { clockReading } = item.refusal;

  if (change.type === 'saveCheckIn') {
    const correctedTime = correctTimestamp(change.checkIn.updatedAt, clockReading);
    const updatedAt = selectCheckInUpdatedAt(state, correctedTime);
    return {
      ...change,
      checkIn: { ...change.checkIn, day: getTimestampDay(updatedAt), updatedAt },
    };
  }
  if (change.type === 'deleteThoughtLog') return null;

  const { thoughtLog } = change;
  const correctedTime = correctTimestamp(thoughtLog.updatedAt, clockReading);
  const updatedAt = selectThoughtLogUpdatedAt(state, thoughtLog.id, correctedTime);
  // An edit keeps an `occurredAt` that is plausible: it was not read from the wrong clock.
  const keepsOccurredAt =
    change.cachedMonth !== null && compareTimestamps(thoughtLog.occurredAt, correctedTime) <= 0;
  const shiftMs = keepsOccurredAt ? 0 : compareTimestamps(correctedTime, thoughtLog.updatedAt);
  const occurredAt = shiftTimestamp(thoughtLog.occurredAt, shiftMs);
  const day = getTimestampDay(occurredAt);
  return { ...change, thoughtLog: { ...thoughtLog, day, occurredAt, updatedAt } };
}

/** What `applyClockCorrection` would do, for the user to confirm. */
export function previewClockCorrection(key: string): AppThunk<Promise<ClockCorrection | null>> {
  return async (dispatch, getState) => {
    const change = selectCorrectedChange(getState(), key);
    if (!change || change.type === 'deleteThoughtLog') return null;
    if (change.type === 'saveThoughtLog') {
      return { day: change.thoughtLog.day, replacedCheckIn: null };
    }
    const { day } = change.checkIn;
    await dispatch(loadMonth(getMonth(day)));
    const replacedCheckIn =
      getChangeKey(change) === key
        ? getState().journal.checkIns[day]
        : selectCheckIn(getState(), day);
    return { day, replacedCheckIn: replacedCheckIn ?? null };
  };
}

export function applyClockCorrection(key: string): AppThunk {
  return editOutbox(async (storage, dispatch, getState) => {
    const change = selectCorrectedChange(getState(), key);
    if (change) await dispatch(replaceItem(storage, key, change));
  });
}
