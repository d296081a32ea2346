import type { ClientSummary } from '@/types/api';

import { useToday } from './use-today';

/** The client's current day, at the UTC offset of their latest entry. */
export function useClientToday({ utcOffsetMinutes, lastCheckInDay }: ClientSummary): string {
  const today = useToday(utcOffsetMinutes);
  // A check-in is ahead of it when either phone's clock is off around midnight.
  return lastCheckInDay && lastCheckInDay > today ? lastCheckInDay : today;
}
