import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { AppSwitcherCover } from '@/components/app-switcher-cover';
import { AdaptersContext } from '@/hooks/use-adapters';
import { ReducedMotionContext, useReducedMotionSetting } from '@/hooks/use-reduced-motion';
import type { Adapters } from '@/services/adapters';
import type { AppStore } from '@/store/create-store';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactNode {
  const isMotionReduced = useReducedMotionSetting();
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
        <AppSwitcherCover />
      </StoreProvider>
    </AdaptersContext>
  );
}
