import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';

import { JournalCalendar } from '@/components/history/journal-calendar';
import { useMonthSelection } from '@/hooks/use-month-selection';
import { useViewedMarker } from '@/hooks/use-viewed-marker';
import { useGetClientMonthQuery } from '@/store/api/client-journal';

import type { TabProps } from './tab-props';

interface CalendarTabProps extends TabProps {
  scrollIntoView: (layout: LayoutRectangle) => void;
}

export function CalendarTab({
  client: { clientId, linkId },
  today,
  refresh,
  onOpenThoughtLog,
  scrollIntoView,
}: CalendarTabProps): ReactNode {
  const selection = useMonthSelection(today);
  const query = useGetClientMonthQuery({ clientId, month: selection.month });
  useViewedMarker(linkId, query);
  const { currentData: history, error, isFetching } = query;
  const loadStatus = history ? 'ready' : 'loading';

  return (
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
  );
}
