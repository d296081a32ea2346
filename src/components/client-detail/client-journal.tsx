import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientMenu } from '@/components/clients/client-menu';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, ScreenFrame } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useClientToday } from '@/hooks/use-client-today';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { useAppDispatch } from '@/hooks/use-store';
import { refetchClientJournal } from '@/store/api/client-journal';
import type { ClientSummary } from '@/types/api';

import { CalendarTab } from './calendar-tab';
import { ClientTitle } from './client-title';
import { JournalList } from './journal-list';
import { DAY_COUNTS } from './period-picker';
import { SummaryTab } from './summary-tab';

const TABS = ['summary', 'calendar', 'entries'] as const;

interface ClientJournalProps {
  client: ClientSummary;
  refetchClient: () => Promise<unknown>;
}

/** The journal of a client whose link is active, read-only. */
export function ClientJournal({ client, refetchClient }: ClientJournalProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { listProps, scrollIntoView } = useScrollIntoView();
  const today = useClientToday(client);
  const [tab, setTab] = useState<(typeof TABS)[number]>('summary');
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const { clientId, awaitingConsent, utcOffsetMinutes } = client;
  const onOpenThoughtLog = useCallback(
    (id: string) => router.navigate(`/client/${clientId}/thought-log/${id}`),
    [router, clientId],
  );
  const header = (
    <ScreenHeader leading={<BackButton />} trailing={<ClientMenu client={client} />} />
  );
  // The offset is that of the latest entry, so it is null for an empty journal.
  const hasEntries = utcOffsetMinutes !== null;

  if (awaitingConsent && !hasEntries) {
    return (
      <Screen header={header} refreshControl={<PullToRefresh onRefresh={refetchClient} />}>
        <ClientTitle client={client} />
        <EmptyState
          scene="waiting"
          title={t('clientDetail.awaitingConsent.title')}
          message={t('clientDetail.awaitingConsent.message')}
        />
      </Screen>
    );
  }

  const refresh = (): Promise<unknown> =>
    Promise.all([dispatch(refetchClientJournal(clientId)), refetchClient()]);
  const tabProps = { client, today, refresh, onOpenThoughtLog };

  return (
    <ScreenFrame header={header}>
      <JournalList {...tabProps} hasTimeline={tab === 'entries'} listProps={listProps}>
        <ClientTitle client={client} />
        {awaitingConsent && (
          <Notice
            tone="warning"
            icon="time-outline"
            title={t('clientDetail.awaitingConsent.title')}
            message={t('clientDetail.awaitingConsent.newVersion')}
          />
        )}
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`clientDetail.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'summary' && (
          <SummaryTab
            {...tabProps}
            dayCount={dayCount}
            onChangeDayCount={setDayCount}
            onShowEntries={hasEntries ? () => setTab('entries') : undefined}
          />
        )}
        {tab === 'calendar' && <CalendarTab {...tabProps} scrollIntoView={scrollIntoView} />}
      </JournalList>
    </ScreenFrame>
  );
}
