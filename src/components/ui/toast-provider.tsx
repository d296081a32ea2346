import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/use-animation';
import { useIsConcealed } from '@/hooks/use-is-concealed';
import { useTheme } from '@/hooks/use-theme';
import { ToastContext } from '@/hooks/use-toast';

import { Icon } from './icon';
import { Text } from './text';

const VISIBLE_DURATION_MS = 3000;
/** Clears a footer of two buttons, or a tab bar with a floating button above it. */
const BOTTOM_OFFSET = 140;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const isConcealed = useIsConcealed();
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast || isConcealed) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isConcealed]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}

function Toast({ message }: { message: string }): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedTarget(1, 0);
  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View role="status" style={[styles.toast, { backgroundColor: theme.text, opacity }]}>
        <Icon name="checkmark-circle" size={18} color="background" />
        <Text variant="smallBold" color="background" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
});
