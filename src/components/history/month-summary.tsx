import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { MonthSelection } from '@/hooks/use-month-selection';

import { BAR_HEIGHT, Distribution } from './distribution';
import { hasEntries, hasFailed, type MonthJournal } from './month-journal';

interface MonthSummaryProps {
  selection: MonthSelection;
  journal: MonthJournal;
  emptyAction?: ButtonProps;
}

/** The month's distribution. A month known only in part has none, as its shares would be wrong. */
export function MonthSummary({ selection, journal, emptyAction }: MonthSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { status, checkIns } = journal;

  if (hasFailed(journal)) return null;
  if (status === 'loading') return <MonthSummarySkeleton />;
  if (!hasEntries(journal)) {
    return (
      <EmptyState
        scene="calendar"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={emptyAction}
      />
    );
  }
  return (
    <Card>
      <View style={styles.header}>
        <Heading variant="bodyBold">
          {selection.isCurrentMonth
            ? t('history.distribution.thisMonth')
            : formatDate(selection.month, 'month')}
        </Heading>
        <Text variant="small" color="textSecondary">
          {checkIns.length > 0
            ? t('history.distribution.total', { count: checkIns.length })
            : t('history.distribution.empty')}
        </Text>
      </View>
      {checkIns.length > 0 && <Distribution checkIns={checkIns} />}
    </Card>
  );
}

function MonthSummarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width={104} height={18} />
        <SkeletonBlock height={BAR_HEIGHT} />
        <SkeletonBlock width="46%" />
        <SkeletonBlock width="58%" />
        <SkeletonBlock width="38%" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
