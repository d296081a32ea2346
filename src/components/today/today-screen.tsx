import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ConfirmEmailPrompt } from '@/components/account/confirm-email-prompt';
import { ClientHeader } from '@/components/help/client-header';
import { SharingNote } from '@/components/journal/sharing-note';
import { ReminderPrompt } from '@/components/reminder/reminder-prompt';
import { UnreadableNotice } from '@/components/sync/unreadable-notice';
import { UnsentSummary } from '@/components/sync/unsent-summary';
import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { addDays, listDays } from '@/domain/days';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDayPeriod } from '@/hooks/use-day-period';
import { useJournalRange } from '@/hooks/use-journal';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { selectCheckIns } from '@/store/journal/selectors';
import { selectAccount, selectIsOnline } from '@/store/session';
import { synchronize } from '@/store/synchronize';

import { ThoughtLogShortcut } from './thought-log-shortcut';
import { TodaysCheckIn } from './todays-check-in';
import { WeekCard } from './week-card';

const WEEK_DAY_COUNT = 7;
/** In a narrower window, at font scale 1, the full date would push the help button to a new row. */
const MIN_FULL_DATE_WIDTH = 380;

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const router = useRouter();
  const formatDate = useDateFormat();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const dayPeriod = useDayPeriod();
  const firstDay = addDays(today, 1 - WEEK_DAY_COUNT);
  const journal = useJournalRange(firstDay, today);
  const hasCheckIns = useAppSelector((state) => selectCheckIns(state).length > 0);
  const isOnline = useAppSelector(selectIsOnline);
  const isLinked = useAppSelector((state) => selectAccount(state)?.careLink?.status === 'active');

  return (
    <Screen
      header={
        <ClientHeader
          leading={
            <Text variant="smallBold" color="textSecondary">
              {formatDate(
                today,
                width / fontScale < MIN_FULL_DATE_WIDTH ? 'dayMonth' : 'weekdayDayMonth',
              )}
            </Text>
          }
        />
      }
      refreshControl={<PullToRefresh onRefresh={() => dispatch(synchronize())} />}
    >
      <Heading>{t(`checkIn.greetings.${dayPeriod}`)}</Heading>
      <TodaysCheckIn today={today} isFirstCheckIn={journal.status === 'ready' && !hasCheckIns} />
      {!isOnline && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('checkIn.today.offline')} />
      )}
      <UnreadableNotice />
      <UnsentSummary today={today} />
      <ReminderPrompt />
      <ThoughtLogShortcut />
      <WeekCard days={listDays(firstDay, today)} journal={journal} />
      <ConfirmEmailPrompt />
      {isLinked ? (
        <SharingNote />
      ) : (
        <ActionCard
          title={t('checkIn.today.unlinkedTitle')}
          description={t('checkIn.today.unlinkedDescription')}
          leading={<Avatar icon="lock-closed-outline" tone="neutral" />}
          onPress={() => router.navigate('/professional')}
        />
      )}
    </Screen>
  );
}
