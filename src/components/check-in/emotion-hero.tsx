import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Logo } from '@/components/brand/logo';
import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Heading, Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/use-animation';
import { useDateFormat } from '@/hooks/use-date-format';
import { useTheme } from '@/hooks/use-theme';
import type { Emotion } from '@/types/api';

/** In a shorter window, at font scale 1, the glyph sits beside the title to leave room below. */
const MIN_STACKED_HEIGHT = 720;
const INLINE_DIAMETER = 60;
const INITIAL_SCALE = 0.6;

interface EmotionHeroProps {
  emotion: Emotion | null;
  intensity: number | null;
  /** The day that Save would write to. */
  day: string;
}

/** The top of the check-in form: the chosen emotion, which grows with its intensity, and the day. */
export function EmotionHero({ emotion, intensity, day }: EmotionHeroProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const { height, fontScale } = useWindowDimensions();
  const isStacked = height / fontScale >= MIN_STACKED_HEIGHT;
  const diameter = isStacked ? 132 : INLINE_DIAMETER;
  const backgroundColor = emotion ? theme.emotions[emotion].fills[0] : theme.primaryContainer;

  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      {(isStacked || emotion) && (
        <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
          {emotion ? (
            <ScaledGlyph
              key={emotion}
              emotion={emotion}
              intensity={intensity}
              size={diameter * 0.72}
            />
          ) : (
            <Logo size={diameter * 0.56} />
          )}
        </View>
      )}
      <View style={styles.labels}>
        <Heading
          variant={isStacked && emotion ? 'title' : 'heading'}
          centered={isStacked}
          style={isStacked && styles.title}
        >
          {emotion ? t(`emotions.names.${emotion}`) : t('checkIn.question')}
        </Heading>
        <Text variant="small" color="textSecondary" centered={isStacked}>
          {formatDate(day, 'weekdayDayMonth')}
        </Text>
      </View>
    </View>
  );
}

interface ScaledGlyphProps {
  emotion: Emotion;
  intensity: number | null;
  size: number;
}

function ScaledGlyph({ emotion, intensity, size }: ScaledGlyphProps): ReactNode {
  const targetScale = intensity === null ? 1 : 0.79 + intensity * 0.07;
  const scale = useAnimatedTarget(targetScale, INITIAL_SCALE);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <EmotionGlyph emotion={emotion} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: SPACING.sm },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: INLINE_DIAMETER,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  labels: { flexShrink: 1 },
  // The question and an emotion's name take the same height, so the chips stay under the finger.
  title: { lineHeight: 36 },
});
