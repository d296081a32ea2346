import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface PillProps {
  backgroundColor: string;
  children: ReactNode;
}

export function Pill({ backgroundColor, children }: PillProps): ReactNode {
  return <View style={[styles.pill, { backgroundColor }]}>{children}</View>;
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const theme = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Pill backgroundColor={theme[background]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
