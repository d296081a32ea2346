import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientMenu } from '@/components/clients/client-menu';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { useClientToday } from '@/hooks/use-client-today';

import { CalendarTab } from './calendar-tab';
import { ClientTitle } from './client-title';
import { EntriesTab } from './entries-tab';
import { DAY_COUNTS } from './period-picker';
import { SummaryTab } from './summary-tab';
import type { TabProps } from './tab-props';

const TABS = ['summary', 'calendar', 'entries'] as const;

/** The journal of a client whose link is active, read-only. */
export function ClientJournal({
  client,
  refetchClient,
}: Pick<TabProps, 'client' | 'refetchClient'>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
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

  const intro = (
    <View style={styles.intro}>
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
    </View>
  );
  const tabProps = { client, today, header, intro, refetchClient, onOpenThoughtLog };

  switch (tab) {
    case 'summary':
      return (
        <SummaryTab
          {...tabProps}
          dayCount={dayCount}
          onChangeDayCount={setDayCount}
          onShowEntries={hasEntries ? () => setTab('entries') : undefined}
        />
      );
    case 'calendar':
      return <CalendarTab {...tabProps} />;
    case 'entries':
      return <EntriesTab {...tabProps} />;
  }
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.lg },
});
