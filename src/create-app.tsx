import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProviders } from '@/components/navigation/app-providers';
import { initializeTranslations } from '@/locales/i18n';
import type { Adapters } from '@/services/adapters';
import { createAppStore } from '@/store/create-store';

/** Builds the root component around the device adapters that an entry point passes in. */
export function createApp(adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  initializeTranslations();
  const store = createAppStore(adapters);
  const routes = require.context('./app');

  return function App(): ReactNode {
    return (
      <AppProviders adapters={adapters} store={store}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
