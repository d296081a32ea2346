import { useCallback } from 'react';

import { loadThoughtLog } from '@/store/journal/load-entries';
import { getIncompleteStatus, selectThoughtLog } from '@/store/journal/selectors';
import type { LoadStatus, ThoughtLogEntry } from '@/store/journal/selectors';
import { getThoughtLogRequestKey } from '@/store/journal/slice';
import { getThoughtLogKey } from '@/store/outbox/items';
import { selectOutboxItem } from '@/store/outbox/slice';
import type { RootState } from '@/store/types';

import { useAutomaticRefresh } from './use-automatic-refresh';
import { useAppDispatch, useAppSelector } from './use-store';

export interface ThoughtLogResult {
  status: LoadStatus | 'notFound';
  /** Defined exactly when `status` is `ready`. */
  thoughtLog: ThoughtLogEntry | undefined;
  refresh: () => Promise<void>;
}

function selectStatus(state: RootState, id: string): ThoughtLogResult['status'] {
  if (selectThoughtLog(state, id)) return 'ready';
  const request = state.journal.requests[getThoughtLogRequestKey(id)];
  const isDeleted =
    selectOutboxItem(state, getThoughtLogKey(id)) !== undefined ||
    state.journal.thoughtList.deletedIds.includes(id);
  return isDeleted || request === 'succeeded' ? 'notFound' : getIncompleteStatus(request);
}

/** One of the signed-in client's thought logs, with its unsent change included. */
export function useThoughtLog(id: string): ThoughtLogResult {
  const dispatch = useAppDispatch();
  const thoughtLog = useAppSelector((state) => selectThoughtLog(state, id));
  const status = useAppSelector((state) => selectStatus(state, id));

  const refresh = useCallback(() => dispatch(loadThoughtLog(id)), [dispatch, id]);
  useAutomaticRefresh(refresh);

  return { status, thoughtLog, refresh };
}
