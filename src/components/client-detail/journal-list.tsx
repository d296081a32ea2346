import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ThoughtLogCardSkeleton } from '@/components/thought-log/thought-log-card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { RetryNotice } from '@/components/ui/retry-notice';
import { screenStyles } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useClientTimeline, type ClientTimeline } from '@/hooks/use-client-timeline';
import type { ScrollIntoView } from '@/hooks/use-scroll-into-view';
import { useViewedMarker } from '@/hooks/use-viewed-marker';

import type { TabProps } from './tab-props';
import { TimelineRow } from './timeline-row';

interface JournalListProps extends TabProps {
  /** Whether every check-in and thought log follows `children`, by day and newest first. */
  hasTimeline: boolean;
  listProps: ScrollIntoView['listProps'];
  children: ReactNode;
}

/**
 * The scrolling page of all three tabs. With a scroll view for each, a switch would remount the
 * tab control, and a screen reader would lose its focus.
 */
export function JournalList({
  client: { clientId, linkId },
  today,
  refresh,
  onOpenThoughtLog,
  hasTimeline,
  listProps,
  children,
}: JournalListProps): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const timeline = useClientTimeline(clientId, { skip: !hasTimeline });
  useViewedMarker(linkId, timeline);
  const { entries, error, isLoadMoreError, isFetching, loadMore } = timeline;
  const retryProps = { error, onRetry: refresh, isRetrying: isFetching };
  const isStale = Boolean(entries && error) && !isLoadMoreError;

  function renderPlaceholder(): ReactElement {
    if (!entries) return error ? <ErrorState {...retryProps} /> : <TimelineSkeleton rowCount={3} />;
    return (
      <EmptyState
        scene="thoughts"
        title={t('clientDetail.entries.emptyTitle')}
        message={t('clientDetail.entries.emptyMessage')}
      />
    );
  }

  return (
    <FlatList
      {...listProps}
      tabIndex={0}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <TimelineRow
          entry={item}
          isFirstOfDay={entries?.[index - 1]?.day !== item.day}
          today={today}
          onOpenThoughtLog={onOpenThoughtLog}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {isStale && <RetryNotice message={t('clientDetail.stale')} {...retryProps} />}
        </View>
      }
      ListHeaderComponentStyle={!hasTimeline && styles.fill}
      ListEmptyComponent={hasTimeline ? renderPlaceholder() : null}
      ListFooterComponent={entries?.length ? <TimelineEnd {...timeline} /> : null}
      // A request made during a refetch would be dropped. After a failure only Retry loads again.
      onEndReached={error || isFetching ? undefined : loadMore}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      contentContainerStyle={[
        screenStyles.content,
        styles.list,
        { paddingBottom: SPACING.screen + bottomInset },
      ]}
    />
  );
}

function TimelineEnd({ hasMore, error, isFetching, loadMore }: ClientTimeline): ReactNode {
  const { t } = useTranslation();
  if (hasMore && (isFetching || !error)) return <TimelineSkeleton rowCount={1} />;
  return (
    <View style={styles.end}>
      {hasMore ? (
        <RetryNotice
          message={t('clientDetail.entries.incomplete')}
          error={error}
          onRetry={loadMore}
        />
      ) : (
        <Text variant="small" color="textSecondary" centered>
          {t('clientDetail.entries.end')}
        </Text>
      )}
    </View>
  );
}

function TimelineSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton style={styles.end}>
      <SkeletonBlock width={132} />
      {Array.from({ length: rowCount }, (_, index) => (
        <ThoughtLogCardSkeleton key={index} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // A virtualised list does not count gaps in its offsets, so the rows have padding instead.
  list: { gap: 0 },
  fill: { flexGrow: 1 },
  header: { flexGrow: 1, gap: SPACING.lg },
  end: { gap: 10, paddingTop: SPACING.card },
});
