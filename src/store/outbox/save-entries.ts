/** The user's writes. Each resolves once it is on disk, and rejects if it could not be stored. */
import { buildCheckIn } from '@/domain/check-in';
import type { CheckInFields } from '@/domain/check-in';
import { advancePast, createTimestamp, getMonth, getTimestampDay } from '@/domain/days';
import { buildThoughtLog } from '@/domain/thought-log';
import type { ThoughtLogFields } from '@/domain/thought-log';

import { withCurrentStorage } from '../account-storage';
import type { StorageTask } from '../account-storage';
import { discardEditDraft } from '../edit-drafts';
import { loadStoredMonths } from '../journal/cache';
import { discardThoughtDraft, selectThoughtDraft } from '../thought-draft';
import type { AppThunk, RootState } from '../types';
import { getCheckInKey, getThoughtLogKey } from './items';
import { queueChange } from './persistence';
import { selectOutboxItem } from './slice';
import { syncOutbox } from './sync';

/** Runs `task` under the storage lock, then starts a sync without waiting for it. */
export function editOutbox<Result>(task: StorageTask<Result>): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const result = await dispatch(withCurrentStorage(task));
    void dispatch(syncOutbox());
    return result;
  };
}

/** The server may hold a queued version already, unless it refused that version's time. */
function selectQueuedUpdatedAt(state: RootState, key: string): string | undefined {
  const item = selectOutboxItem(state, key);
  if (!item || item.refusal?.cause === 'clockSkew') return undefined;
  if (item.change.type === 'saveCheckIn') return item.change.checkIn.updatedAt;
  return item.change.type === 'saveThoughtLog' ? item.change.thoughtLog.updatedAt : undefined;
}

/** `timestamp`, advanced past every known version of its day's check-in. */
export function selectCheckInUpdatedAt(state: RootState, timestamp: string): string {
  const day = getTimestampDay(timestamp);
  return advancePast(timestamp, [
    state.journal.checkIns[day]?.updatedAt,
    selectQueuedUpdatedAt(state, getCheckInKey(day)),
  ]);
}

/** `timestamp`, advanced past every known version of the log. */
export function selectThoughtLogUpdatedAt(state: RootState, id: string, timestamp: string): string {
  return advancePast(timestamp, [
    state.journal.thoughtLogs[id]?.updatedAt,
    selectQueuedUpdatedAt(state, getThoughtLogKey(id)),
  ]);
}

function selectCachedMonth(state: RootState, id: string): string | null {
  const cachedLog = state.journal.thoughtLogs[id];
  if (cachedLog) return getMonth(cachedLog.day);
  const change = selectOutboxItem(state, getThoughtLogKey(id))?.change;
  return change && change.type !== 'saveCheckIn' ? change.cachedMonth : null;
}

/** Creates or replaces the check-in of the day on which it is called. */
export function saveCheckIn(fields: CheckInFields): AppThunk {
  const now = createTimestamp();
  return editOutbox(async (storage, dispatch, getState) => {
    await dispatch(loadStoredMonths(storage, [getMonth(now)]));
    const checkIn = buildCheckIn(fields, selectCheckInUpdatedAt(getState(), now));
    await dispatch(queueChange(storage, { type: 'saveCheckIn', checkIn }));
  });
}

/** Creates or edits the log `id`, and removes its draft. */
export function saveThoughtLog({ id, fields }: { id: string; fields: ThoughtLogFields }): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      editOutbox(async (storage) => {
        const updatedAt = selectThoughtLogUpdatedAt(getState(), id, createTimestamp());
        const thoughtLog = buildThoughtLog(id, fields, updatedAt);
        const cachedMonth = selectCachedMonth(getState(), id);
        await dispatch(queueChange(storage, { type: 'saveThoughtLog', thoughtLog, cachedMonth }));
      }),
    );
    // The log is saved even if its draft cannot be removed.
    if (selectThoughtDraft(getState())?.id === id) {
      await dispatch(discardThoughtDraft()).catch(() => undefined);
    }
  };
}

/** The deletion is sent even for an unconfirmed log, whose response may have been lost. */
export function deleteThoughtLog(thoughtLogId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      editOutbox((storage) => {
        const cachedMonth = selectCachedMonth(getState(), thoughtLogId);
        return dispatch(
          queueChange(storage, { type: 'deleteThoughtLog', thoughtLogId, cachedMonth }),
        );
      }),
    );
    // The log is deleted even if its unsaved edit cannot be removed.
    await dispatch(discardEditDraft(thoughtLogId)).catch(() => undefined);
  };
}
