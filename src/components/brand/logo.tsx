import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/glyphs';
import { useTheme } from '@/hooks/use-theme';

export function Logo({ size }: { size: number }): ReactNode {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={LOGO_PATH} fill={theme.primary} />
      <Circle cx={50} cy={50} r={16} fill={theme.emotions.joy.base} />
    </Svg>
  );
}
