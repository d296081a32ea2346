import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useTheme } from '@/hooks/use-theme';

/** Paints what shows behind screens during a transition, so dark mode never flashes white. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { background } = useTheme();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: background } }),
    [background],
  );

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
