import { useCallback, useState } from 'react';

import { addMonths, getMonth } from '@/domain/days';

export interface MonthSelection {
  today: string;
  month: string;
  isCurrentMonth: boolean;
  /** Moves by `monthCount`, but never past the current month. */
  shiftMonth: (monthCount: number) => void;
  showCurrentMonth: () => void;
}

/** The month that a calendar shows. It follows `today` until the user goes to an earlier one. */
export function useMonthSelection(today: string): MonthSelection {
  const currentMonth = getMonth(today);
  const [earlierMonth, setEarlierMonth] = useState<string | null>(null);
  const month = earlierMonth && earlierMonth < currentMonth ? earlierMonth : currentMonth;

  const shiftMonth = useCallback(
    (monthCount: number) => {
      const targetMonth = addMonths(month, monthCount);
      setEarlierMonth(targetMonth < currentMonth ? targetMonth : null);
    },
    [month, currentMonth],
  );

  return {
    today,
    month,
    isCurrentMonth: month === currentMonth,
    shiftMonth,
    showCurrentMonth: () => setEarlierMonth(null),
  };
}
