import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS, SIZES } from '@/constants/theme';
import { getDayOfMonth } from '@/domain/days';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDayDescription } from '@/hooks/use-day-description';
import { useTheme } from '@/hooks/use-theme';
import type { EmotionRating } from '@/types/api';

const GLYPH_SIZE = 21;
/** Two digits must fit in a seventh of the narrowest phone's grid. */
export const MAX_GRID_FONT_SCALE = 1.6;

interface DayCellProps {
  day: string;
  today: string;
  checkIn: EmotionRating | undefined;
  thoughtLogCount: number;
  /** Whether a missing `checkIn` means that the day has none. */
  isKnown: boolean;
  isSelected: boolean;
  onPress: (day: string) => void;
}

/** A day in its check-in's colour and shade, with the glyph and a mark for thought logs. */
export const DayCell = memo(function DayCell({
  day,
  today,
  checkIn,
  thoughtLogCount,
  isKnown,
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const describeDay = useDayDescription();
  const isToday = day === today;
  // A day after today has entries when the client has since moved to an earlier time zone.
  const isFuture = day > today && !checkIn && thoughtLogCount === 0;
  const isPlaceholder = !isKnown && !isFuture && !checkIn;
  const label = [
    isFuture || isPlaceholder ? formatDate(day, 'weekdayDayMonth') : describeDay(day, checkIn),
    thoughtLogCount > 0 && t('history.cell.thoughtLogs', { count: thoughtLogCount }),
    isToday && t('history.cell.today'),
  ];
  const shade = checkIn && {
    fill: theme.emotions[checkIn.emotion].fills[checkIn.intensity - 1],
    onFill: theme.emotions[checkIn.emotion].onFills[checkIn.intensity - 1],
  };

  return (
    <Touchable
      testID="calendar-cell"
      role="button"
      aria-label={label.filter(Boolean).join('. ')}
      aria-expanded={isSelected}
      disabled={isFuture}
      onPress={() => onPress(day)}
      style={[
        styles.ring,
        isFuture && styles.future,
        isToday && { borderColor: theme.inputBorder },
        isSelected && { borderColor: theme.text },
      ]}
    >
      <View
        style={[
          styles.tile,
          isPlaceholder && { backgroundColor: theme.surfaceMuted },
          shade && { backgroundColor: shade.fill },
        ]}
      >
        <Text
          variant={checkIn || isToday ? 'smallBold' : 'small'}
          color={isFuture || isPlaceholder ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={shade && { color: shade.onFill }}
        >
          {getDayOfMonth(day)}
        </Text>
        {!isFuture && (
          <View style={styles.glyph}>
            {checkIn ? (
              <EmotionGlyph emotion={checkIn.emotion} size={GLYPH_SIZE} fill={FIXED_COLORS.white} />
            ) : (
              thoughtLogCount > 0 && <ThoughtLogMark />
            )}
          </View>
        )}
      </View>
      {checkIn && thoughtLogCount > 0 && (
        <View style={styles.mark}>
          <ThoughtLogMark />
        </View>
      )}
    </Touchable>
  );
});

export function ThoughtLogMark(): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.dot, { backgroundColor: theme.primary, borderColor: theme.surface }]} />
  );
}

const styles = StyleSheet.create({
  ring: {
    minHeight: SIZES.touchTarget,
    padding: 1,
    borderWidth: 2,
    borderColor: FIXED_COLORS.transparent,
    borderRadius: RADIUS.input + 1,
  },
  tile: { alignItems: 'center', paddingTop: 2, paddingBottom: 4, borderRadius: RADIUS.input - 2 },
  // Not a touch target, so the weeks still to come take less of the page.
  future: { minHeight: 36 },
  glyph: { height: GLYPH_SIZE, justifyContent: 'center' },
  mark: { position: 'absolute', top: -2, right: -2 },
  dot: { width: 12, height: 12, borderWidth: 2, borderRadius: RADIUS.pill },
});
