import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getClockTime } from '@/domain/days';
import { useTheme } from '@/hooks/use-theme';
import type { CheckInInput } from '@/types/api';

import { IntensityMeter } from './intensity-meter';

// `nameWidth` fits the longest emotion name at font scale 1.
const APPEARANCES = {
  compact: { glyphSize: 52, nameVariant: 'heading', nameWidth: 130 },
  large: { glyphSize: 88, nameVariant: 'title', nameWidth: 180 },
} as const;
// Beyond these limits the longest name does not fit in the large appearance.
const MIN_LARGE_WINDOW_WIDTH = 360;
const MAX_LARGE_FONT_SCALE = 1.5;

interface CheckInCardProps {
  checkIn: Pick<CheckInInput, 'emotion' | 'intensity' | 'note' | 'updatedAt'>;
  /** Precedes the clock time at which the client saved the check-in. */
  title: string;
  size?: keyof typeof APPEARANCES;
  badge?: ReactNode;
  /** A compact button, shown beside or under the note. */
  action?: ReactNode;
}

/** One check-in on its emotion's colour. */
export function CheckInCard({
  checkIn: { emotion, intensity, note, updatedAt },
  title,
  size = 'compact',
  badge,
  action,
}: CheckInCardProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const canFitLargeSize = width >= MIN_LARGE_WINDOW_WIDTH && fontScale <= MAX_LARGE_FONT_SCALE;
  const { glyphSize, nameVariant, nameWidth } = APPEARANCES[canFitLargeSize ? size : 'compact'];
  const [backgroundColor, borderColor] = theme.emotions[emotion].fills;

  return (
    <Card style={[styles.card, { backgroundColor, borderColor }]}>
      <View style={styles.header}>
        <Text variant="smallBold" color="textSecondary" style={styles.flexible}>
          {`${title} · ${getClockTime(updatedAt)}`}
        </Text>
        {badge}
      </View>
      <View style={styles.summary}>
        <EmotionGlyph emotion={emotion} size={glyphSize} />
        <View style={[styles.rating, { flexBasis: nameWidth * fontScale }]}>
          <Text variant={nameVariant}>{t(`emotions.names.${emotion}`)}</Text>
          <IntensityMeter emotion={emotion} intensity={intensity} />
        </View>
      </View>
      {note || action ? (
        <View style={styles.footer}>
          <Text
            selectable={Boolean(note)}
            color={note ? 'text' : 'textSecondary'}
            style={styles.flexible}
          >
            {note || t('checkIn.noNote')}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      ) : null}
    </Card>
  );
}

// Each row wraps, so that large text moves to a line of its own before a word breaks.
const styles = StyleSheet.create({
  // The palest tints are close to the page's colour and need an edge.
  card: { borderWidth: 1, padding: SPACING.card - 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    // The badge's height, so that the card does not move when the badge comes or goes.
    minHeight: 24,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  rating: { flexGrow: 1, flexShrink: 1, gap: 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  flexible: { flexGrow: 1, flexShrink: 1 },
  action: { marginLeft: 'auto' },
});
