import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';

import { hasLockTimeoutExpired, readClocks, type ClockReading } from '@/domain/app-lock';
import { selectPreferences } from '@/store/preferences';

import { useAdapters } from './use-adapters';
import { useRequest } from './use-request';
import { useAppSelector } from './use-store';

/**
 * `covered` lasts while the app is in the background. A returning app is drawn before JavaScript
 * hears of it, so hiding the content only then would show it for a moment.
 */
type LockStatus = 'unlocked' | 'covered' | 'locked';

export interface AppLock {
  status: LockStatus;
  /** Changes when the session ends behind the lock. */
  contentKey: number;
  hasUnlockFailed: boolean;
  requestUnlock: () => void;
}

/** Mount it once, after the stored session was read: it starts locked if the lock is enabled. */
export function useAppLock(): AppLock {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useAdapters();
  const isEnabled = useAppSelector((state) => selectPreferences(state).isAppLockEnabled);
  const [status, setStatus] = useState<LockStatus>(isEnabled ? 'locked' : 'unlocked');
  const [contentKey, setContentKey] = useState(0);
  const backgroundStart = useRef<ClockReading | null>(null);
  const isLaunchPromptPending = useRef(false);
  const { runRequest, error } = useRequest();

  if (!isEnabled && status !== 'unlocked') {
    setStatus('unlocked');
    setContentKey(contentKey + 1);
  }

  function requestUnlock(): void {
    void runRequest(async () => {
      // Removing the passcode takes the passcode, so it is the owner who removed it.
      const isOwner =
        !(await deviceAuthenticator.isAvailable()) ||
        (await deviceAuthenticator.authenticateUser(t('lock.unlockPrompt')));
      if (!isOwner) return;
      // Android's passcode screen puts the app in the background.
      backgroundStart.current = null;
      setStatus('unlocked');
    });
  }

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background' && isEnabled) {
      backgroundStart.current ??= readClocks();
      setStatus((current) => (current === 'locked' ? current : 'covered'));
    }
    if (appState !== 'active') return;
    const start = backgroundStart.current;
    backgroundStart.current = null;
    const isLockDue =
      isLaunchPromptPending.current || (start && hasLockTimeoutExpired(start, readClocks()));
    isLaunchPromptPending.current = false;
    if (isEnabled && isLockDue) {
      Keyboard.dismiss();
      setStatus('locked');
      requestUnlock();
    } else {
      setStatus((current) => (current === 'covered' ? 'unlocked' : current));
    }
  });

  const handleLaunch = useEffectEvent(() => {
    if (status !== 'locked') return;
    // Android drops a prompt requested from the background, and never settles its promise.
    if (AppState.currentState === 'background') isLaunchPromptPending.current = true;
    else requestUnlock();
  });

  useEffect(() => {
    handleLaunch();
    const subscription = AppState.addEventListener('change', (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);

  return { status, contentKey, hasUnlockFailed: error !== null, requestUnlock };
}
