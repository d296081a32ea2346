import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckInCard } from '@/components/check-in/check-in-card';
import { ThoughtLogCard } from '@/components/thought-log/thought-log-card';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { getFirstLine } from '@/domain/text';
import { useDayLabel } from '@/hooks/use-day-label';
import { useAppSelector } from '@/hooks/use-store';
import { selectThoughtLog } from '@/store/journal';
import type { UnsentEntry } from '@/store/unsent-entries';

import { RefusalNotice } from './refusal-notice';
import { SyncBadge } from './sync-badge';

/** One unsent change of any kind, with the ways out when it was refused. */
export function UnsentEntryCard({
  change,
  sync,
  today,
}: UnsentEntry & { today: string }): ReactNode {
  const router = useRouter();
  const getDayLabel = useDayLabel(today);
  const badge = <SyncBadge sync={sync} />;

  return (
    <View style={styles.entry}>
      {change.type === 'saveCheckIn' && (
        <CheckInCard
          checkIn={change.checkIn}
          title={getDayLabel(change.checkIn.day, 'dayMonthShort')}
          badge={badge}
        />
      )}
      {change.type === 'saveThoughtLog' && (
        <ThoughtLogCard
          log={change.thoughtLog}
          today={today}
          dateDetail="full"
          badge={badge}
          onPress={() => router.navigate(`/thought-log/${change.thoughtLog.id}`)}
        />
      )}
      {change.type === 'deleteThoughtLog' && (
        <DeletionCard thoughtLogId={change.thoughtLogId} badge={badge} />
      )}
      <RefusalNotice sync={sync} />
    </View>
  );
}

function DeletionCard({
  thoughtLogId,
  badge,
}: {
  thoughtLogId: string;
  badge: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  // Known only after a refusal: a log whose deletion is waiting is already hidden.
  const situation = useAppSelector((state) => selectThoughtLog(state, thoughtLogId)?.situation);
  return (
    <Card style={styles.deletion}>
      {badge}
      <Text variant="bodyBold">{t('sync.unsent.deletion')}</Text>
      {situation ? (
        <Text color="textSecondary" numberOfLines={2}>
          {getFirstLine(situation)}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 6 },
  deletion: { alignItems: 'flex-start', gap: SPACING.sm, paddingVertical: SPACING.lg },
});
