import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { EmotionPaths } from '@/components/emotion/emotion-glyph';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The centre, scale and rotation of each glyph in the drawing's 350 by 290 box. */
const GLYPHS = [
  { emotion: 'joy', x: 178, y: 94, scale: 1.42, degrees: -6 },
  { emotion: 'sadness', x: 62, y: 140, scale: 1.06, degrees: -10 },
  { emotion: 'anxiety', x: 282, y: 168, scale: 1.1, degrees: 8 },
  { emotion: 'anger', x: 184, y: 224, scale: 0.98, degrees: 10 },
  { emotion: 'indifference', x: 80, y: 236, scale: 0.9, degrees: -4 },
] as const;

/** The five emotions on a tile that takes the height the screen can spare. */
export function WelcomeHero(): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: theme.primaryContainer }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 290" style={StyleSheet.absoluteFill}>
        {GLYPHS.map(({ emotion, x, y, scale, degrees }) => (
          <G
            key={emotion}
            transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale}) translate(-50 -50)`}
          >
            <EmotionPaths emotion={emotion} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 112, maxHeight: 350, borderRadius: RADIUS.sheet },
});
