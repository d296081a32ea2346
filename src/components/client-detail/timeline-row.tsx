import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckInCard } from '@/components/check-in/check-in-card';
import { ThoughtLogCard } from '@/components/thought-log/thought-log-card';
import { SectionHeading } from '@/components/ui/list-group';
import { SPACING } from '@/constants/theme';
import { useDayLabel } from '@/hooks/use-day-label';
import type { CheckIn, ThoughtLog } from '@/types/api';

import type { TabProps } from './tab-props';

interface TimelineRowProps extends Pick<TabProps, 'today' | 'onOpenThoughtLog'> {
  entry: CheckIn | ThoughtLog;
  isFirstOfDay: boolean;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  isFirstOfDay,
  today,
  onOpenThoughtLog,
}: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel(today);
  return (
    <View style={[styles.row, isFirstOfDay && styles.firstOfDay]}>
      {isFirstOfDay && <SectionHeading title={getDayLabel(entry.day, 'weekdayDayMonth')} />}
      {'situation' in entry ? (
        <ThoughtLogCard
          log={entry}
          today={today}
          dateDetail="time"
          onPress={() => onOpenThoughtLog(entry.id)}
        />
      ) : (
        <CheckInCard checkIn={entry} title={t('history.day.checkIn')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 10, paddingTop: 10 },
  firstOfDay: { paddingTop: SPACING.card },
});
