import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useTheme } from '@/hooks/use-theme';

interface ScreenFrameProps {
  /** A `ScreenHeader`. It never scrolls away, so the help button stays in reach. */
  header: ReactNode;
  children: ReactNode;
}

/** The page and its header, for a screen that brings its own list. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top, SPACING.md);
  return (
    <View style={[styles.fill, { backgroundColor: theme.background, paddingTop }]}>
      {header}
      {children}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps, Omit<ScrollViewProps, 'children'> {
  /** The screen's buttons. They stay above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling page that keeps the caret visible above the keyboard and the footer. */
export function Screen({
  header,
  footer,
  children,
  scrollRef,
  contentContainerStyle,
  ...scrollProps
}: ScreenProps): ReactNode {
  const theme = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + SPACING.md}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: SPACING.screen + (footer ? 0 : bottomInset) },
          contentContainerStyle,
        ]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ backgroundColor: theme.background, paddingBottom: bottomInset }}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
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
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
