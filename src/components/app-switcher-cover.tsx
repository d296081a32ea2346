import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from '@/components/brand/logo';
import { useTheme } from '@/hooks/use-theme';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Covers the whole iOS window while the app is not active. The native blur of `screenPrivacy` lies
 * below modals, which can show entries too. Android's secure flag already includes them.
 */
export function AppSwitcherCover(): ReactNode {
  const theme = useTheme();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isInactive = appState === 'inactive' || appState === 'background';
  if (Platform.OS !== 'ios' || !isInactive) return null;
  return (
    <FullWindowOverlay>
      <View
        testID="app-switcher-cover"
        style={[styles.cover, { backgroundColor: theme.background }]}
      >
        <Logo size={112} />
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
