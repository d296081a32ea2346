import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { JournalCalendar } from '@/components/history/journal-calendar';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { TabHeading } from '@/components/ui/screen-header';
import { useJournalMonth } from '@/hooks/use-journal';
import { useMonthSelection } from '@/hooks/use-month-selection';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { useToday } from '@/hooks/use-today';

export default function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const selection = useMonthSelection(useToday());
  const journal = useJournalMonth(selection.month);
  const { screenProps, scrollIntoView } = useScrollIntoView();

  return (
    <Screen
      header={<ClientHeader leading={<TabHeading title={t('common.tabs.history')} />} />}
      refreshControl={<PullToRefresh onRefresh={journal.refresh} />}
      {...screenProps}
    >
      <JournalCalendar
        selection={selection}
        journal={journal}
        emptyAction={{ label: t('history.checkIn'), onPress: () => router.navigate('/check-in') }}
        onOpenThoughtLog={(id) => router.navigate(`/thought-log/${id}`)}
        scrollIntoView={scrollIntoView}
      />
    </Screen>
  );
}
