import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme[color]} />;
}
