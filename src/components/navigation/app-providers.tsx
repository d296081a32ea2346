import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { AppSwitcherCover } from '@/components/app-switcher-cover';
import { AdaptersContext } from '@/hooks/use-adapters';
import type { Adapters } from '@/services/adapters';
import type { AppStore } from '@/store/create-store';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactNode {
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <KeyboardProvider>{children}</KeyboardProvider>
        <AppSwitcherCover />
      </StoreProvider>
    </AdaptersContext>
  );
}
