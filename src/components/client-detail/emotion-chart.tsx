import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Text } from '@/components/ui/text';
import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { CheckInContent } from '@/domain/check-in';
import { getDayOfMonth } from '@/domain/days';
import { INTENSITIES } from '@/domain/emotions';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDayDescription } from '@/hooks/use-day-description';
import { useTheme } from '@/hooks/use-theme';

const WEEK_DAY_COUNT = 7;
const GLYPH_GAP = 3;
/** The shortest bar still holds its number. */
const BAR_BASE_HEIGHT = 7;
/** The screen's and the card's padding, less the part of it that the chart's rows take. */
const HORIZONTAL_INSET = 2 * (SPACING.screen + SPACING.card - SPACING.sm);

/** `labelWidth` fits a weekday or a day of the month at font scale 1. */
const DIMENSIONS = {
  wide: { glyphSize: 26, stepHeight: 16, barWidth: '72%', barRadius: 9, labelWidth: 30 },
  narrow: { glyphSize: 17, stepHeight: 12, barWidth: '84%', barRadius: 6, labelWidth: 17 },
} as const;

type Dimensions = (typeof DIMENSIONS)[keyof typeof DIMENSIONS];

interface EmotionChartProps {
  /** Oldest first, ending on the client's today. */
  days: string[];
  checkIns: CheckInContent[];
}

/** One bar a day: its colour and glyph are the emotion, and its height is the intensity. */
export function EmotionChart({ days, checkIns }: EmotionChartProps): ReactNode {
  const formatDate = useDateFormat();
  const describeDay = useDayDescription();
  const { width, fontScale } = useWindowDimensions();
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const dimensions = DIMENSIONS[isWeek ? 'wide' : 'narrow'];
  const labelScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  // The days wrap into rows of equal length, as few as the labels allow.
  const maxColumnCount = Math.floor(
    (width - HORIZONTAL_INSET) / (dimensions.labelWidth * labelScale),
  );
  const rowCount = Math.ceil(days.length / maxColumnCount);
  const columnCount = Math.ceil(days.length / rowCount);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    days.slice(index * columnCount, (index + 1) * columnCount),
  );

  return rows.map((rowDays, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {rowDays.map((day) => {
        const checkIn = checkIns.find((entry) => entry.day === day);
        const isToday = day === days.at(-1);
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={describeDay(day, checkIn)}
            style={[styles.column, { width: `${100 / columnCount}%` }]}
          >
            <DayBar checkIn={checkIn} dimensions={dimensions} labelScale={labelScale} />
            <Text
              variant={isToday ? 'captionBold' : 'caption'}
              color={isToday ? 'text' : 'textSecondary'}
              centered
            >
              {isWeek ? formatDate(day, 'weekday') : getDayOfMonth(day)}
            </Text>
          </View>
        );
      })}
    </View>
  ));
}

interface DayBarProps {
  checkIn: CheckInContent | undefined;
  dimensions: Dimensions;
  labelScale: number;
}

function DayBar({ checkIn, dimensions, labelScale }: DayBarProps): ReactNode {
  const theme = useTheme();
  const { glyphSize, stepHeight, barWidth, barRadius } = dimensions;
  const baseHeight = BAR_BASE_HEIGHT + (labelScale - 1) * TYPOGRAPHY.captionBold.lineHeight;
  const getBarHeight = (intensity: number): number => baseHeight + intensity * stepHeight;
  const height = glyphSize + GLYPH_GAP + getBarHeight(INTENSITIES.length);

  if (!checkIn) {
    return (
      <View style={[styles.plot, { height }]}>
        <View style={[styles.blank, { width: barWidth, backgroundColor: theme.border }]} />
      </View>
    );
  }
  const { emotion, intensity } = checkIn;
  const { fills, onFills } = theme.emotions[emotion];
  return (
    <View style={[styles.plot, { height }]}>
      <EmotionGlyph emotion={emotion} size={glyphSize} />
      <View
        style={[
          styles.bar,
          { width: barWidth, height: getBarHeight(intensity), borderRadius: barRadius },
          { backgroundColor: fills[intensity - 1] },
        ]}
      >
        <Text variant="captionBold" style={{ color: onFills[intensity - 1] }}>
          {intensity}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  column: { gap: SPACING.xs },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: GLYPH_GAP },
  bar: { alignItems: 'center', paddingTop: 2 },
  blank: { height: 3, borderRadius: RADIUS.pill },
});
