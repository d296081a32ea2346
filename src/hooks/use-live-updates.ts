import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { startLiveUpdates } from '@/store/live-updates';
import { selectIsChangingPassword } from '@/store/session/slice';
import { selectIsOnline } from '@/store/session';

import { useAppDispatch, useAppSelector } from './use-store';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// On iOS an `inactive` app is still on screen, for example under Control Center.
const getIsInForeground = (): boolean => AppState.currentState !== 'background';

/** Holds the socket open while the app is in the foreground. Mount it once, for a psychologist. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);
  const isOnline = useAppSelector(selectIsOnline);
  // A password change replaces the session, and a socket of the old session gets no events.
  const isChangingPassword = useAppSelector(selectIsChangingPassword);
  const isEnabled = isInForeground && isOnline && !isChangingPassword;

  useEffect(() => (isEnabled ? dispatch(startLiveUpdates()) : undefined), [isEnabled, dispatch]);
}
