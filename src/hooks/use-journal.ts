/** The signed-in client's entries by date, with unsent changes included. */
import { useCallback, useMemo } from 'react';

import { getFirstDay, getLastDay, listMonths } from '@/domain/days';
import { loadMonth } from '@/store/journal/load-entries';
import { selectCheckIns, selectMonthsStatus, selectThoughtLogs } from '@/store/journal/selectors';
import type { CheckInEntry, LoadStatus, ThoughtLogEntry } from '@/store/journal/selectors';

import { useAutomaticRefresh } from './use-automatic-refresh';
import { useAppDispatch, useAppSelector } from './use-store';

export interface JournalRange {
  status: LoadStatus;
  /** Oldest first. */
  checkIns: CheckInEntry[];
  /** Newest first. */
  thoughtLogs: ThoughtLogEntry[];
  refresh: () => Promise<void>;
}

/** Includes both `firstDay` and `lastDay`. */
export function useJournalRange(firstDay: string, lastDay: string): JournalRange {
  const dispatch = useAppDispatch();
  const months = useMemo(() => listMonths(firstDay, lastDay), [firstDay, lastDay]);
  const status = useAppSelector((state) => selectMonthsStatus(state, months));
  const allCheckIns = useAppSelector(selectCheckIns);
  const allThoughtLogs = useAppSelector(selectThoughtLogs);

  const refresh = useCallback(async () => {
    await Promise.all(months.map((month) => dispatch(loadMonth(month))));
  }, [dispatch, months]);
  useAutomaticRefresh(refresh);

  const entries = useMemo(() => {
    const isInRange = ({ day }: { day: string }) => day >= firstDay && day <= lastDay;
    return {
      checkIns: allCheckIns.filter(isInRange),
      thoughtLogs: allThoughtLogs.filter(isInRange),
    };
  }, [allCheckIns, allThoughtLogs, firstDay, lastDay]);

  return { status, ...entries, refresh };
}

export function useJournalMonth(month: string): JournalRange {
  return useJournalRange(getFirstDay(month), getLastDay(month));
}
