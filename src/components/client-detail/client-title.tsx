import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClientStatusBadge } from '@/components/clients/client-status-badge';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useClientLabel } from '@/hooks/use-client-label';
import { useDateFormat } from '@/hooks/use-date-format';
import type { ClientSummary } from '@/types/api';

export function ClientTitle({ client }: { client: ClientSummary }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const name = useClientLabel()(client);
  const formatInstant = (timestamp: string): string =>
    formatDate(timestamp, dayjs().isSame(timestamp, 'year') ? 'dayMonth' : 'dayMonthYear');
  const firstDate = formatInstant(client.createdAt);

  return (
    <View style={styles.title}>
      <View style={styles.row}>
        <Heading style={styles.name}>{name}</Heading>
        <ClientStatusBadge status={client.status} />
      </View>
      <Text variant="small" color="textSecondary">
        {client.endedAt
          ? t('clientDetail.linkPeriod', { firstDate, lastDate: formatInstant(client.endedAt) })
          : t('clientDetail.linkedSince', { date: firstDate })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
  // The badge moves to a line of its own before a long name breaks.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
