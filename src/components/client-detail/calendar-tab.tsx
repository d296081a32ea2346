import type { ReactNode } from 'react';

import { JournalCalendar } from '@/components/history/journal-calendar';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { useMonthSelection } from '@/hooks/use-month-selection';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { useViewedMarker } from '@/hooks/use-viewed-marker';
import { useGetClientMonthQuery } from '@/store/api/client-journal';

import type { TabProps } from './tab-props';

export function CalendarTab({
  client: { clientId, linkId },
  today,
  header,
  intro,
  refetchClient,
  onOpenThoughtLog,
}: TabProps): ReactNode {
  const selection = useMonthSelection(today);
  const { screenProps, scrollIntoView } = useScrollIntoView();
  const query = useGetClientMonthQuery({ clientId, month: selection.month });
  useViewedMarker(linkId, query);
  const { currentData: history, error, isFetching } = query;
  const loadStatus = history ? 'ready' : 'loading';
  const refresh = (): Promise<unknown> => Promise.all([query.refetch(), refetchClient()]);

  return (
    <Screen header={header} refreshControl={<PullToRefresh onRefresh={refresh} />} {...screenProps}>
      {intro}
      <JournalCalendar
        selection={selection}
        journal={{
          status: error && !isFetching ? 'error' : loadStatus,
          error,
          checkIns: history?.checkIns ?? [],
          thoughtLogs: history?.thoughtLogs ?? [],
          refresh,
        }}
        onOpenThoughtLog={onOpenThoughtLog}
        scrollIntoView={scrollIntoView}
      />
    </Screen>
  );
}
