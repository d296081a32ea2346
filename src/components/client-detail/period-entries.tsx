import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmotionBadge } from '@/components/emotion/emotion-badge';
import { ThoughtLogCard } from '@/components/thought-log/thought-log-card';
import { ListGroup, SectionHeading } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getClockTime } from '@/domain/days';
import { useDayLabel } from '@/hooks/use-day-label';
import type { History } from '@/types/api';

import type { TabProps } from './tab-props';

/** What the client wrote in the period: logs marked for the session, other logs, then notes. */
export function PeriodEntries({
  checkIns,
  thoughtLogs,
  today,
  onOpenThoughtLog,
}: History & Pick<TabProps, 'today' | 'onOpenThoughtLog'>): ReactNode {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel(today);
  const orderedLogs = [
    ...thoughtLogs.filter((log) => log.flaggedForSession),
    ...thoughtLogs.filter((log) => !log.flaggedForSession),
  ];
  const checkInsWithNotes = checkIns.filter(({ note }) => note).reverse();

  return (
    <>
      <View style={styles.logs}>
        <SectionHeading title={t('clientDetail.summary.thoughtLogs')} />
        {orderedLogs.map((log) => (
          <ThoughtLogCard
            key={log.id}
            log={log}
            today={today}
            dateDetail="full"
            onPress={() => onOpenThoughtLog(log.id)}
          />
        ))}
        {orderedLogs.length === 0 && (
          <Text color="textSecondary">{t('clientDetail.summary.noThoughtLogs')}</Text>
        )}
      </View>
      {checkInsWithNotes.length > 0 && (
        <ListGroup title={t('clientDetail.summary.notes')}>
          {checkInsWithNotes.map(({ day, updatedAt, emotion, intensity, note }) => (
            <View key={day} style={styles.note}>
              <View style={styles.noteHeader}>
                <Text variant="small" color="textSecondary">
                  {`${getDayLabel(day, 'dayMonthShort')}, ${getClockTime(updatedAt)}`}
                </Text>
                <EmotionBadge emotion={emotion} intensity={intensity} />
              </View>
              <Text selectable>{note}</Text>
            </View>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  logs: { gap: 10 },
  note: { gap: SPACING.xs, paddingVertical: SPACING.lg },
  noteHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
