import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useTheme } from '@/hooks/use-theme';

import { FormScrollView, type FormScrollViewProps } from './form-scroll-view';

interface ScreenFrameProps {
  /** A `ScreenHeader`. It never scrolls away, so the help button stays in reach. */
  header: ReactNode;
  children: ReactNode;
}

/** The page and its header, for a screen that brings its own list. It ends above the keyboard. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingTop = Math.max(insets.top, SPACING.md);
  return (
    // Padding on Android too: an edge-to-edge window does not resize for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: theme.background, paddingTop }]}
    >
      {header}
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps, Omit<FormScrollViewProps, 'children'> {
  /** The screen's buttons. They stay above the keyboard. */
  footer?: ReactNode;
}

/** A scrolling page that keeps the focused field between the header and the footer. */
export function Screen({
  header,
  footer,
  children,
  contentContainerStyle,
  ...scrollProps
}: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame header={header}>
      <FormScrollView
        style={styles.fill}
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: SPACING.screen + (footer ? 0 : bottomInset) },
          contentContainerStyle,
        ]}
        {...scrollProps}
      >
        {children}
      </FormScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: SPACING.lg + bottomInset }]}>{footer}</View>
      ) : null}
    </ScreenFrame>
  );
}

export const screenStyles = StyleSheet.create({
  /** The padding and gaps of a page, also for a list's `contentContainerStyle`. */
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.screen,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
