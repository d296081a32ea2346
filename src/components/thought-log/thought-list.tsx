import { useRouter } from 'expo-router';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/sync/sync-badge';
import { Button } from '@/components/ui/button';
import { SectionHeading } from '@/components/ui/list-group';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { screenStyles } from '@/components/ui/screen';
import { FLOATING_SHADOW, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { groupByMonth } from '@/domain/month-sections';
import { useDateFormat } from '@/hooks/use-date-format';
import { useThoughtList } from '@/hooks/use-thought-list';
import { useToday } from '@/hooks/use-today';
import type { ThoughtLogEntry } from '@/store/journal';

import { DraftCards } from './draft-card';
import { ThoughtListEnd, ThoughtListPlaceholder } from './thought-list-states';
import { ThoughtLogCard } from './thought-log-card';

/** The client's thought logs by month, under the drafts, with the floating button for a new one. */
export function ThoughtList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const formatDate = useDateFormat();
  const today = useToday();
  const { status, thoughtLogs, moreStatus, loadMore, refresh } = useThoughtList();
  const sections = useMemo(() => groupByMonth(thoughtLogs), [thoughtLogs]);
  const [buttonHeight, setButtonHeight] = useState<number>(SIZES.button);
  const hasLogs = thoughtLogs.length > 0;
  // The empty state has a button of its own.
  const hasFloatingButton = hasLogs || status !== 'ready';

  const openWizard = (): void => router.navigate('/thought-log/new');
  const formatMonth = (month: string): string =>
    formatDate(month, month.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');

  return (
    <>
      <SectionList
        tabIndex={0}
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThoughtRow thoughtLog={item} today={today} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.month}>
            <SectionHeading title={formatMonth(section.month)} />
          </View>
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={DraftCards}
        ListEmptyComponent={
          <ThoughtListPlaceholder status={status} onCreate={openWizard} onRetry={refresh} />
        }
        ListFooterComponent={
          hasLogs ? <ThoughtListEnd status={moreStatus} onRetry={loadMore} /> : null
        }
        // After a failure only Retry loads again: the footer's new height would fire this in a loop.
        onEndReached={moreStatus === 'ready' ? loadMore : undefined}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={[
          screenStyles.content,
          styles.list,
          hasFloatingButton && { paddingBottom: buttonHeight + 2 * SPACING.lg },
        ]}
      />
      {hasFloatingButton && (
        <View
          style={styles.buttonLayer}
          onLayout={(event) => setButtonHeight(event.nativeEvent.layout.height)}
        >
          <Button
            icon="add"
            label={t('thoughts.list.create')}
            onPress={openWizard}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

interface ThoughtRowProps {
  thoughtLog: ThoughtLogEntry;
  today: string;
}

const ThoughtRow = memo(function ThoughtRow({ thoughtLog, today }: ThoughtRowProps): ReactNode {
  const router = useRouter();
  return (
    <View style={styles.row}>
      <ThoughtLogCard
        log={thoughtLog}
        today={today}
        badge={<SyncBadge sync={thoughtLog.sync} />}
        onPress={() => router.navigate(`/thought-log/${thoughtLog.id}`)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // A virtualised list does not count gaps in its offsets, so the rows have padding instead.
  list: { gap: 0 },
  month: { paddingTop: SPACING.xs, paddingBottom: 10 },
  row: { paddingBottom: 10 },
  buttonLayer: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    bottom: SPACING.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
});
