import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { getInitials } from '@/domain/initials';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface AvatarProps {
  name?: string;
  /** Shown when `name` is absent or has no letters. */
  icon?: IconName;
  tone?: Tone;
}

export function Avatar({
  name = '',
  icon = 'person-outline',
  tone = 'primary',
}: AvatarProps): ReactNode {
  const theme = useTheme();
  const { background, foreground } = TONES[tone];
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: theme[background] }]}>
      {initials ? (
        <Text variant="bodyBold" color={foreground} allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name={icon} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
