import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BAR_HEIGHT, Distribution } from '@/components/history/distribution';
import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { CheckInContent } from '@/domain/check-in';
import { countDaysBetween, listDays } from '@/domain/days';
import { useDateFormat } from '@/hooks/use-date-format';

import { EmotionChart } from './emotion-chart';
import { PeriodPicker } from './period-picker';

/** In a narrower window, at font scale 1, "Indiferença" and its numbers need a whole row. */
const MIN_TWO_COLUMN_WIDTH = 380;
const SKELETON_BAR_HEIGHTS = [56, 72, 40, 88, 56, 40, 72];

interface PeriodCardProps {
  firstDay: string;
  lastDay: string;
  onChangeDayCount: (dayCount: number) => void;
  children: ReactNode;
}

/** The summary's period and its picker, above whatever is known of that period. */
export function PeriodCard({
  firstDay,
  lastDay,
  onChangeDayCount,
  children,
}: PeriodCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const dayCount = countDaysBetween(firstDay, lastDay) + 1;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Heading variant="bodyBold">{t('clientDetail.summary.title', { dayCount })}</Heading>
          <Text variant="caption" color="textSecondary">
            {t('clientDetail.summary.range', {
              firstDate: formatDate(firstDay, 'dayMonthShort'),
              lastDate: formatDate(lastDay, 'dayMonthShort'),
            })}
          </Text>
        </View>
        <PeriodPicker dayCount={dayCount} onChange={onChangeDayCount} />
      </View>
      {children}
    </Card>
  );
}

interface PeriodChartsProps {
  firstDay: string;
  lastDay: string;
  checkIns: CheckInContent[];
}

export function PeriodCharts({ firstDay, lastDay, checkIns }: PeriodChartsProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  if (checkIns.length === 0) {
    return <Text color="textSecondary">{t('clientDetail.summary.noCheckIns')}</Text>;
  }
  return (
    <>
      <EmotionChart days={listDays(firstDay, lastDay)} checkIns={checkIns} />
      <Distribution checkIns={checkIns} hasTwoColumns={width / fontScale >= MIN_TWO_COLUMN_WIDTH} />
    </>
  );
}

export function PeriodChartsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.skeletonBars}>
        {SKELETON_BAR_HEIGHTS.map((height, index) => (
          <SkeletonBlock key={index} width="11%" height={height} radius={9} />
        ))}
      </View>
      <SkeletonBlock height={BAR_HEIGHT} />
      <SkeletonBlock width="64%" />
      <SkeletonBlock width="44%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  skeletonBars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: 128,
  },
});
