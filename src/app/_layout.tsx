import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { EmergencySheetProvider } from '@/components/help/emergency-sheet-provider';
import { AppLockGate } from '@/components/lock/app-lock-gate';
import { NavigationTheme } from '@/components/navigation/navigation-theme';
import { RootNavigator } from '@/components/navigation/root-navigator';
import { StorageErrorScreen } from '@/components/navigation/storage-error-screen';
import { ToastProvider } from '@/components/ui/toast-provider';
import { useAdapters } from '@/hooks/use-adapters';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useDeviceLanguage } from '@/hooks/use-device-language';
import { useAppSelector } from '@/hooks/use-store';
import { useStoreLifecycle } from '@/hooks/use-store-lifecycle';
import { selectAccessLevel } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

export default function RootLayout(): ReactNode {
  const { screenPrivacy, exportFiles } = useAdapters();
  const accessLevel = useAppSelector(selectAccessLevel);
  const isReady = useAppFonts() && accessLevel !== 'launching';
  useStoreLifecycle();
  useDeviceLanguage();

  // On every mount, because Android drops the protection with its activity.
  useEffect(() => {
    void screenPrivacy.enableProtection();
  }, [screenPrivacy]);

  // Exports are unencrypted. After a failure the next launch tries again.
  useEffect(() => {
    exportFiles.deleteTemporaryFiles().catch(() => undefined);
  }, [exportFiles]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The guards wait for the stored session, or they would turn away a deep link at a cold start.
  if (!isReady) return null;

  return (
    <NavigationTheme>
      {accessLevel === 'storageError' ? (
        <StorageErrorScreen />
      ) : (
        <AppLockGate>
          <ToastProvider>
            <EmergencySheetProvider>
              <RootNavigator />
            </EmergencySheetProvider>
          </ToastProvider>
        </AppLockGate>
      )}
    </NavigationTheme>
  );
}
