import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmotionBadge } from '@/components/emotion/emotion-badge';
import { Card } from '@/components/ui/card';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { getClockTime } from '@/domain/days';
import { getFirstLine } from '@/domain/text';
import { useDayLabel } from '@/hooks/use-day-label';
import type { ThoughtLog } from '@/types/api';

import { SessionBadge } from './session-badge';

interface ThoughtLogCardProps {
  log: Pick<ThoughtLog, 'day' | 'occurredAt' | 'situation' | 'emotions' | 'flaggedForSession'>;
  /** The client's current day, whoever is reading. */
  today: string;
  onPress: () => void;
  /** `day` suits a card under a month heading, and `time` one under a day heading. */
  dateDetail?: 'full' | 'day' | 'time';
  badge?: ReactNode;
}

export function ThoughtLogCard({
  log,
  today,
  onPress,
  dateDetail = 'day',
  badge,
}: ThoughtLogCardProps): ReactNode {
  const getDayLabel = useDayLabel(today);
  const time = getClockTime(log.occurredAt);
  const dayLabel = getDayLabel(log.day, dateDetail === 'day' ? 'weekdayDay' : 'dayMonthShort');

  return (
    <Touchable role="button" onPress={() => onPress()}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="small" color="textSecondary" style={styles.date}>
            {dateDetail === 'time' ? time : `${dayLabel}, ${time}`}
          </Text>
          {log.flaggedForSession ? <SessionBadge /> : badge}
        </View>
        <Text variant="bodyBold" numberOfLines={2}>
          {getFirstLine(log.situation)}
        </Text>
        <View style={styles.row}>
          {log.emotions.map((rating) => (
            <EmotionBadge key={rating.emotion} {...rating} />
          ))}
          {/* The date leaves room for one badge only. */}
          {log.flaggedForSession && <View style={styles.secondBadge}>{badge}</View>}
        </View>
      </Card>
    </Touchable>
  );
}

/** The shape of a `ThoughtLogCard`, for use inside a `Skeleton`. */
export function ThoughtLogCardSkeleton(): ReactNode {
  return (
    <Card style={styles.skeleton}>
      <SkeletonBlock width={96} />
      <SkeletonBlock width="78%" height={16} />
      <SkeletonBlock width={92} height={24} radius={RADIUS.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  skeleton: { gap: SPACING.lg },
  // As high as a badge, so the card keeps its height when the sync badge goes.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, minHeight: 24 },
  date: { flexGrow: 1 },
  secondBadge: { marginLeft: 'auto', maxWidth: '100%' },
});
