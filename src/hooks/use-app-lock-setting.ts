import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { selectPreferences, updatePreferences } from '@/store/preferences';

import { useAdapters } from './use-adapters';
import { useRequest } from './use-request';
import { useAppDispatch, useAppSelector } from './use-store';

export interface AppLockSetting {
  isEnabled: boolean;
  isBusy: boolean;
  problem: 'paused' | 'noPasscode' | 'changeFailed' | null;
  changeSetting: (shouldEnable: boolean) => void;
}

/** Both directions ask for the phone's biometrics or passcode, where it has any. */
export function useAppLockSetting(): AppLockSetting {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceAuthenticator } = useAdapters();
  const isEnabled = useAppSelector((state) => selectPreferences(state).isAppLockEnabled);
  const [hasPasscode, setHasPasscode] = useState(true);
  const [wasEnableRequested, setWasEnableRequested] = useState(false);
  const { runRequest, isRunning, error } = useRequest();

  useEffect(() => {
    // After a failed check the switch checks again, and reports the failure.
    const checkPasscode = () => deviceAuthenticator.isAvailable().then(setHasPasscode, () => null);
    void checkPasscode();
    const subscription = AppState.addEventListener('change', () => void checkPasscode());
    return () => subscription.remove();
  }, [deviceAuthenticator]);

  async function applySetting(shouldEnable: boolean): Promise<void> {
    const isAvailable = await deviceAuthenticator.isAvailable();
    setHasPasscode(isAvailable);
    setWasEnableRequested(shouldEnable);
    const promptMessage = t(shouldEnable ? 'lock.enablePrompt' : 'lock.disablePrompt');
    const isAllowed = isAvailable
      ? await deviceAuthenticator.authenticateUser(promptMessage)
      : !shouldEnable;
    if (isAllowed) await dispatch(updatePreferences({ isAppLockEnabled: shouldEnable }));
  }

  function getProblem(): AppLockSetting['problem'] {
    if (error) return 'changeFailed';
    if (hasPasscode) return null;
    if (isEnabled) return 'paused';
    return wasEnableRequested ? 'noPasscode' : null;
  }

  return {
    isEnabled,
    isBusy: isRunning,
    problem: getProblem(),
    changeSetting: (shouldEnable) => void runRequest(() => applySetting(shouldEnable)),
  };
}
