import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';

import { CheckInCard } from '@/components/check-in/check-in-card';
import { RefusalNotice } from '@/components/sync/refusal-notice';
import { SyncBadge } from '@/components/sync/sync-badge';
import { ThoughtLogCard } from '@/components/thought-log/thought-log-card';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateFormat } from '@/hooks/use-date-format';

import type { MonthJournal } from './month-journal';

interface DayEntriesProps {
  day: string;
  today: string;
  journal: MonthJournal;
  onOpenThoughtLog: (id: string) => void;
  onClose: () => void;
  /** Called once, so that an entry arriving later does not move the page. */
  onFirstLayout: (layout: LayoutRectangle) => void;
}

/** The check-in and the thought logs of the day that was tapped. */
export function DayEntries({
  day,
  today,
  journal,
  onOpenThoughtLog,
  onClose,
  onFirstLayout,
}: DayEntriesProps): ReactNode {
  const { t } = useTranslation();
  const date = useDateFormat()(day, 'weekdayDayMonth');
  const hasLayout = useRef(false);
  const checkIn = journal.checkIns.find((entry) => entry.day === day);
  const thoughtLogs = journal.thoughtLogs.filter((entry) => entry.day === day);
  useAnnouncement(t('history.day.announcement', { date }));

  function handleLayout(event: LayoutChangeEvent): void {
    if (!hasLayout.current) onFirstLayout(event.nativeEvent.layout);
    hasLayout.current = true;
  }

  return (
    <View style={styles.entries} onLayout={handleLayout}>
      <View style={styles.header}>
        <Heading variant="heading" style={styles.title}>
          {date}
        </Heading>
        <IconButton
          icon="close"
          size={22}
          color="textSecondary"
          label={t('history.day.close')}
          onPress={onClose}
        />
      </View>
      {checkIn && (
        <CheckInCard
          checkIn={checkIn}
          title={t('history.day.checkIn')}
          badge={checkIn.sync && <SyncBadge sync={checkIn.sync} />}
        />
      )}
      {checkIn?.sync && <RefusalNotice sync={checkIn.sync} />}
      {thoughtLogs.map((log) => (
        <ThoughtLogCard
          key={log.id}
          log={log}
          today={today}
          dateDetail="time"
          badge={log.sync && <SyncBadge sync={log.sync} />}
          onPress={() => onOpenThoughtLog(log.id)}
        />
      ))}
      {!checkIn && thoughtLogs.length === 0 && (
        <Card>
          <Text color="textSecondary">
            {t(journal.status === 'ready' ? 'history.day.empty' : 'history.day.unknown')}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { gap: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
});
