import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { RetryNotice } from '@/components/ui/retry-notice';
import { addDays } from '@/domain/days';
import { useViewedMarker } from '@/hooks/use-viewed-marker';
import { useGetClientDayRangeQuery } from '@/store/api/client-journal';

import { PeriodCard, PeriodCharts, PeriodChartsSkeleton } from './period-card';
import { PeriodEntries } from './period-entries';
import type { TabProps } from './tab-props';

interface SummaryTabProps extends TabProps {
  dayCount: number;
  onChangeDayCount: (dayCount: number) => void;
  /** Absent when the whole journal is empty. */
  onShowEntries?: () => void;
}

/** The last `dayCount` days as the client recorded them, with no score or interpretation. */
export function SummaryTab({
  client: { clientId, linkId },
  today,
  dayCount,
  refresh,
  onChangeDayCount,
  onOpenThoughtLog,
  onShowEntries,
}: SummaryTabProps): ReactNode {
  const { t } = useTranslation();
  const period = { firstDay: addDays(today, 1 - dayCount), lastDay: today };
  const query = useGetClientDayRangeQuery({ clientId, ...period });
  useViewedMarker(linkId, query);
  const { currentData: history, error, isFetching } = query;
  const hasEntries = history && history.checkIns.length + history.thoughtLogs.length > 0;
  const retryProps = { error, onRetry: refresh, isRetrying: isFetching };

  function renderCharts(): ReactNode {
    if (!history) return error ? <ErrorState {...retryProps} /> : <PeriodChartsSkeleton />;
    if (hasEntries) return <PeriodCharts {...period} checkIns={history.checkIns} />;
    const scope = onShowEntries ? 'summary' : 'entries';
    return (
      <EmptyState
        scene="calendar"
        title={t(`clientDetail.${scope}.emptyTitle`)}
        message={t(`clientDetail.${scope}.emptyMessage`)}
        action={
          onShowEntries && { label: t('clientDetail.summary.showEntries'), onPress: onShowEntries }
        }
      />
    );
  }

  return (
    <>
      {history && error && <RetryNotice message={t('clientDetail.stale')} {...retryProps} />}
      <PeriodCard {...period} onChangeDayCount={onChangeDayCount}>
        {renderCharts()}
      </PeriodCard>
      {hasEntries && (
        <PeriodEntries {...history} today={today} onOpenThoughtLog={onOpenThoughtLog} />
      )}
    </>
  );
}
