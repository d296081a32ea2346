import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'primary' },
  text: { foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
  dangerText: { foreground: 'error' },
  help: { background: 'help', foreground: 'onHelp' },
  helpSecondary: { background: 'helpContainer', foreground: 'help' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `compact` is a pill as wide as its label, inside a full-size touch target. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: keyof typeof VARIANTS, disabled: boolean): ButtonColors {
  const colors: ButtonColors = VARIANTS[variant];
  if (!disabled) return colors;
  return { background: colors.background && 'surfaceMuted', foreground: 'textSecondary' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  busy = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { background, foreground } = getButtonColors(variant, disabled);
  const isCompact = size === 'compact';

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.face,
          isCompact ? styles.compact : styles.regular,
          background && { backgroundColor: theme[background] },
        ]}
      >
        {busy && <ActivityIndicator aria-hidden size="small" color={theme[foreground]} />}
        {!busy && icon && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
        <Text
          variant={isCompact ? 'smallBold' : 'button'}
          color={foreground}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  regular: {
    flexGrow: 1,
    minHeight: SIZES.button,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: 36,
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
