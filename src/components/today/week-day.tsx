import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { CheckInContent } from '@/domain/check-in';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDayDescription } from '@/hooks/use-day-description';
import { useTheme } from '@/hooks/use-theme';

const GLYPH_SIZE = 34;
/** Seven labels must fit side by side on the narrowest phone. */
const MAX_LABEL_SCALE = 1.3;

interface WeekDayProps {
  day: string;
  checkIn: CheckInContent | undefined;
  isToday: boolean;
  /** Whether a missing `checkIn` means that the day has none. */
  isKnown: boolean;
}

export function WeekDay({ day, checkIn, isToday, isKnown }: WeekDayProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const describeDay = useDayDescription();
  const label =
    checkIn || isKnown
      ? describeDay(day, checkIn)
      : t('checkIn.week.unknownDay', { date: formatDate(day, 'weekdayDayMonth') });
  const todayColor = checkIn ? theme.emotions[checkIn.emotion].fills[0] : theme.background;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.day, isToday && { backgroundColor: todayColor }]}
    >
      <View style={styles.slot}>
        {checkIn ? (
          <EmotionGlyph emotion={checkIn.emotion} size={GLYPH_SIZE} />
        ) : (
          <EmptyMark isToday={isToday} isKnown={isKnown} />
        )}
      </View>
      <Text
        variant={isToday ? 'captionBold' : 'caption'}
        color={isToday ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {formatDate(day, 'weekday')}
      </Text>
    </View>
  );
}

/** A skeleton disc while unknown, an open ring for today, and a quiet dot for a day left blank. */
function EmptyMark({ isToday, isKnown }: Pick<WeekDayProps, 'isToday' | 'isKnown'>): ReactNode {
  const theme = useTheme();
  if (!isKnown) return <View style={[styles.disc, { backgroundColor: theme.border }]} />;
  if (isToday)
    return <View style={[styles.disc, styles.ring, { borderColor: theme.inputBorder }]} />;
  return <View style={[styles.dot, { backgroundColor: theme.border }]} />;
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
  },
  slot: { height: GLYPH_SIZE, justifyContent: 'center' },
  disc: { width: 30, height: 30, borderRadius: RADIUS.pill },
  ring: { borderWidth: 2, borderStyle: 'dotted' },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
