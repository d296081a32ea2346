import { compareTimestamps, getMonth } from '@/domain/days';
import type { ThoughtLog } from '@/types/api';

import type { Change } from '../outbox/items';
import type { JournalState, JournalUpdate } from './slice';

interface Version {
  updatedAt: string;
}

function isNewer(cached: Version, received: Version | undefined): boolean {
  return !received || compareTimestamps(cached.updatedAt, received.updatedAt) > 0;
}

/**
 * The confirmed changes that `response` does not reflect. It may predate them, another phone may
 * have deleted or moved a log, or a restored backup may have lost them. Sending them again is
 * harmless in each case, so the last copy of an entry is never erased on a guess.
 *
 * `isCovered` selects the cached logs that `response` should contain.
 */
export function listMissingChanges(
  journal: JournalState,
  response: JournalUpdate,
  isCovered: (log: ThoughtLog) => boolean,
): Change[] {
  const receivedCheckIns = new Map(response.checkIns?.map((checkIn) => [checkIn.day, checkIn]));
  const receivedLogs = new Map(response.thoughtLogs?.map((log) => [log.id, log]));

  const deletions = journal.thoughtList.deletedIds
    .filter((id) => receivedLogs.has(id))
    .map((thoughtLogId): Change => ({ type: 'deleteThoughtLog', thoughtLogId, cachedMonth: null }));
  const checkIns = Object.values(journal.checkIns)
    .filter(({ day }) => getMonth(day) === response.completedMonth)
    .filter((checkIn) => isNewer(checkIn, receivedCheckIns.get(checkIn.day)))
    .map(({ id, createdAt, ...checkIn }): Change => ({ type: 'saveCheckIn', checkIn }));
  const thoughtLogs = Object.values(journal.thoughtLogs)
    .filter((log) => receivedLogs.has(log.id) || isCovered(log))
    .filter((log) => isNewer(log, receivedLogs.get(log.id)))
    .map((thoughtLog): Change => ({ type: 'saveThoughtLog', thoughtLog, cachedMonth: null }));
  return [...deletions, ...checkIns, ...thoughtLogs];
}
