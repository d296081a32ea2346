import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { addDays, buildMonthGrid, getWeekdayIndex, listDays } from '@/domain/days';
import { useDateFormat } from '@/hooks/use-date-format';

import { DayCell, MAX_GRID_FONT_SCALE } from './day-cell';
import type { MonthJournal } from './month-journal';

interface MonthGridProps {
  month: string;
  today: string;
  journal: MonthJournal;
  selectedDay: string | null;
  onPressDay: (day: string) => void;
}

export function MonthGrid({
  month,
  today,
  journal: { status, checkIns, thoughtLogs },
  selectedDay,
  onPressDay,
}: MonthGridProps): ReactNode {
  const formatDate = useDateFormat();
  const sunday = addDays(today, -getWeekdayIndex(today));

  return (
    <View>
      {/* Each cell speaks its own weekday. */}
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listDays(sunday, addDays(sunday, 6)).map((day) => (
          <Text
            key={day}
            variant="captionBold"
            color="textSecondary"
            centered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(day, 'weekday').charAt(0)}
          </Text>
        ))}
      </View>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={day ?? columnIndex} style={styles.column}>
              {day && (
                <DayCell
                  day={day}
                  today={today}
                  checkIn={checkIns.find((checkIn) => checkIn.day === day)}
                  thoughtLogCount={thoughtLogs.filter((log) => log.day === day).length}
                  isKnown={status === 'ready'}
                  isSelected={day === selectedDay}
                  onPress={onPressDay}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.xs },
  column: { flex: 1 },
});
