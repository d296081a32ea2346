import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: theme[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

/** Text that screen readers list among the screen's headings. */
export function Heading({ variant = 'title', ...props }: TextProps): ReactNode {
  return <Text role="heading" variant={variant} {...props} />;
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
