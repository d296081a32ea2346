import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { EMOTION_GLYPHS } from '@/constants/glyphs';
import { useTheme } from '@/hooks/use-theme';
import type { Emotion } from '@/types/api';

interface EmotionPathsProps {
  emotion: Emotion;
  /** For a glyph that sits on the emotion's colour, which then only outlines it. */
  fill?: string;
}

/** The glyph's paths in a 100 by 100 box, for use inside another drawing. */
export function EmotionPaths({ emotion, fill }: EmotionPathsProps): ReactNode {
  const theme = useTheme();
  const { body, face } = EMOTION_GLYPHS[emotion];
  const { base } = theme.emotions[emotion];
  return (
    <>
      <Path
        d={body}
        fill={fill ?? base}
        stroke={fill ? base : 'none'}
        strokeWidth={4.5}
        strokeLinejoin="round"
      />
      <Path
        d={face}
        fill="none"
        stroke={FIXED_COLORS.ink}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

/** Decorative: the element around it names the emotion for screen readers. */
export function EmotionGlyph({ size, ...props }: EmotionPathsProps & { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <EmotionPaths {...props} />
    </Svg>
  );
}
