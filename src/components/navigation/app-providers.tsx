import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { AppSwitcherCover } from '@/components/app-switcher-cover';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/colors';
import { AdaptersContext } from '@/hooks/use-adapters';
import { ReducedMotionContext, useReducedMotionSetting } from '@/hooks/use-reduced-motion';
import { ThemeContext } from '@/hooks/use-theme';
import type { Adapters } from '@/services/adapters';
import type { AppStore } from '@/store/create-store';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const isMotionReduced = useReducedMotionSetting();
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <ThemeContext value={palette}>
          <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
          <AppSwitcherCover />
        </ThemeContext>
      </StoreProvider>
    </AdaptersContext>
  );
}
