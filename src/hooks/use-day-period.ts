import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

type DayPeriod = 'morning' | 'afternoon' | 'evening';

function getDayPeriod(): DayPeriod {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The part of the day, read again on each render and each return to the foreground. */
export function useDayPeriod(): DayPeriod {
  return useSyncExternalStore(subscribeToAppState, getDayPeriod);
}
