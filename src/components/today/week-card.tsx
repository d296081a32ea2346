import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { JournalRange } from '@/hooks/use-journal';
import { useRequest } from '@/hooks/use-request';

import { WeekDay } from './week-day';

interface WeekCardProps {
  /** Oldest first, ending today. */
  days: string[];
  journal: JournalRange;
}

/** The last seven days as glyphs. A day that is not on the phone never reads as one left blank. */
export function WeekCard({
  days,
  journal: { status, checkIns, refresh },
}: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { runRequest, isRunning } = useRequest();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Heading variant="bodyBold" style={styles.label}>
          {t('checkIn.week.title')}
        </Heading>
        <Button
          variant="text"
          size="compact"
          label={t('common.tabs.history')}
          style={styles.link}
          onPress={() => router.navigate('/history')}
        />
      </View>
      <View style={styles.days}>
        {days.map((day, index) => (
          <WeekDay
            key={day}
            day={day}
            checkIn={checkIns.find((checkIn) => checkIn.day === day)}
            isToday={index === days.length - 1}
            isKnown={status === 'ready'}
          />
        ))}
      </View>
      {status === 'ready' && checkIns.length === 0 && (
        <Text variant="small" color="textSecondary" style={styles.hint}>
          {t('checkIn.week.empty')}
        </Text>
      )}
      {(status === 'error' || status === 'notOnPhone') && (
        <View style={[styles.row, styles.hint]}>
          <Text variant="small" color="textSecondary" style={styles.label}>
            {t('checkIn.week.unavailable')}
          </Text>
          <Button
            variant="secondary"
            size="compact"
            icon="refresh"
            label={t('common.retry')}
            busy={isRunning}
            onPress={() => void runRequest(refresh)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  link: { marginRight: -SPACING.lg },
  days: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  hint: { marginTop: SPACING.sm },
});
