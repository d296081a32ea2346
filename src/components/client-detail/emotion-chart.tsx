import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmotionGlyph } from '@/components/emotion/emotion-glyph';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { CheckInContent } from '@/domain/check-in';
import { getDayOfMonth } from '@/domain/days';
import { INTENSITIES } from '@/domain/emotions';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDayDescription } from '@/hooks/use-day-description';
import { useTheme } from '@/hooks/use-theme';

const WEEK_DAY_COUNT = 7;
/** Longer periods wrap, so that every day keeps a glyph that can be told apart. */
const MAX_DAYS_PER_ROW = 15;
const GLYPH_GAP = 3;
/** The shortest bar still holds its number. */
const BAR_BASE_HEIGHT = 7;

const DIMENSIONS = {
  wide: { glyphSize: 26, stepHeight: 16, barWidth: '72%', barRadius: 9, maxFontScale: 1.3 },
  narrow: { glyphSize: 17, stepHeight: 12, barWidth: '84%', barRadius: 6, maxFontScale: 1 },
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
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const dimensions = DIMENSIONS[isWeek ? 'wide' : 'narrow'];
  const rows = Array.from({ length: Math.ceil(days.length / MAX_DAYS_PER_ROW) }, (_, index) =>
    days.slice(index * MAX_DAYS_PER_ROW, (index + 1) * MAX_DAYS_PER_ROW),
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
            style={styles.column}
          >
            <DayBar checkIn={checkIn} dimensions={dimensions} />
            <Text
              variant={isToday ? 'captionBold' : 'caption'}
              color={isToday ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={dimensions.maxFontScale}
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
}

function DayBar({ checkIn, dimensions }: DayBarProps): ReactNode {
  const theme = useTheme();
  const { glyphSize, stepHeight, barWidth, barRadius, maxFontScale } = dimensions;
  const getBarHeight = (intensity: number): number => BAR_BASE_HEIGHT + intensity * stepHeight;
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
        <Text
          variant="captionBold"
          maxFontSizeMultiplier={maxFontScale}
          style={{ color: onFills[intensity - 1] }}
        >
          {intensity}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: GLYPH_GAP },
  bar: { alignItems: 'center', paddingTop: 2 },
  blank: { height: 3, borderRadius: RADIUS.pill },
});
