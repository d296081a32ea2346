import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilTomorrow, getToday, getTodayAtOffset } from '@/domain/days';

// No event reports a change of the clock or the time zone, so the date is also polled.
const POLL_INTERVAL_MS = 30_000;

function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, Math.min(getMillisecondsUntilTomorrow(), POLL_INTERVAL_MS));
    onChange();
  }

  checkDate();
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Today on this phone, or at `utcOffsetMinutes` when it is given. It follows midnight, the return
 * to the foreground and zone changes.
 */
export function useToday(utcOffsetMinutes: number | null = null): string {
  return useSyncExternalStore(subscribeToDate, () =>
    utcOffsetMinutes === null ? getToday() : getTodayAtOffset(utcOffsetMinutes),
  );
}
