import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/use-animation';
import { useTheme } from '@/hooks/use-theme';

import { Overlay } from './overlay';
import { Heading } from './text';

const SLIDE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view when the content is taller than the screen. */
  footer?: ReactNode;
}

/** A panel that rises from the bottom edge. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.lg;
  const translateY = useAnimatedTarget(0, SLIDE_DISTANCE);

  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <Animated.View
        style={[styles.panel, { backgroundColor: theme.background, transform: [{ translateY }] }]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.sm : paddingBottom },
          ]}
        >
          <Heading style={styles.title}>{title}</Heading>
          {children}
        </ScrollView>
        {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen, paddingTop: 24 },
  footer: { paddingHorizontal: SPACING.screen },
  title: { fontSize: 26, lineHeight: 32 },
});
