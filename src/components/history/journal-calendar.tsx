import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutRectangle } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { getMonth } from '@/domain/days';
import type { MonthSelection } from '@/hooks/use-month-selection';

import { DayEntries } from './day-entries';
import { GridLegend } from './grid-legend';
import { IncompleteMonthNotice, MonthFailure } from './month-failure';
import { MonthGrid } from './month-grid';
import { MonthHeader } from './month-header';
import { hasEntries, hasFailed, type MonthJournal } from './month-journal';
import { MonthSummary } from './month-summary';
import { SwipeArea } from './swipe-area';

interface JournalCalendarProps {
  selection: MonthSelection;
  journal: MonthJournal;
  /** Offered while the current month has no entries. */
  emptyAction?: ButtonProps;
  onOpenThoughtLog: (id: string) => void;
  scrollIntoView: (layout: LayoutRectangle) => void;
}

/** The month grid, the tapped day and the distribution, as the children of either role's screen. */
export function JournalCalendar({
  selection,
  journal,
  emptyAction,
  onOpenThoughtLog,
  scrollIntoView,
}: JournalCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { today, month, isCurrentMonth, shiftMonth, showCurrentMonth } = selection;
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  if (selectedDay && getMonth(selectedDay) !== month) setSelectedDay(null);
  const toggleDay = useCallback(
    (day: string) => setSelectedDay((previousDay) => (previousDay === day ? null : day)),
    [],
  );
  const hasGrid = hasEntries(journal) || !hasFailed(journal);

  return (
    <>
      <Card style={styles.card}>
        <MonthHeader {...selection} />
        <SwipeArea onSwipe={shiftMonth} canSwipeLeft={!isCurrentMonth}>
          {hasGrid ? (
            <MonthGrid
              month={month}
              today={today}
              journal={journal}
              selectedDay={selectedDay}
              onPressDay={toggleDay}
            />
          ) : (
            <MonthFailure {...journal} />
          )}
        </SwipeArea>
        {hasEntries(journal) && <GridLegend emotion={journal.checkIns[0]?.emotion} />}
        {!isCurrentMonth && (
          <Button
            variant="text"
            size="compact"
            label={t('history.currentMonth')}
            onPress={showCurrentMonth}
            style={styles.currentMonth}
          />
        )}
      </Card>
      {hasGrid && hasFailed(journal) && <IncompleteMonthNotice {...journal} />}
      {hasGrid && selectedDay && (
        <DayEntries
          key={selectedDay}
          day={selectedDay}
          today={today}
          journal={journal}
          onOpenThoughtLog={onOpenThoughtLog}
          onClose={() => setSelectedDay(null)}
          onFirstLayout={scrollIntoView}
        />
      )}
      <MonthSummary
        selection={selection}
        journal={journal}
        emptyAction={isCurrentMonth ? emptyAction : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingTop: 6,
    paddingBottom: SPACING.lg,
  },
  currentMonth: { alignSelf: 'center', marginBottom: -SPACING.md },
});
