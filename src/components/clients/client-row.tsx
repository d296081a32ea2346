import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Divider } from '@/components/ui/divider';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useClientDetails } from '@/hooks/use-client-details';
import { useClientLabel } from '@/hooks/use-client-label';
import { useTheme } from '@/hooks/use-theme';
import type { ClientSummary } from '@/types/api';

import { ClientStatusBadge } from './client-status-badge';

/** On a narrower screen, or with larger text, the badges move below the labels. */
const MIN_WIDTH_FOR_SIDE_BADGES = 350;

interface ClientRowProps {
  client: ClientSummary;
  /** The rows of a group are drawn as one card. */
  isFirst: boolean;
  isLast: boolean;
}

export const ClientRow = memo(function ClientRow({
  client,
  isFirst,
  isLast,
}: ClientRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const name = useClientLabel()(client);
  const details = useClientDetails(client);
  const { status, newEntryCount: count } = client;
  const isStacked = width / fontScale < MIN_WIDTH_FOR_SIDE_BADGES;
  const newEntries = count > 0 ? [t('clients.row.newEntries', { count })] : [];

  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: theme.surface },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      <Touchable
        role="button"
        aria-label={[name, t(`clients.status.${status}`), ...details, ...newEntries].join(', ')}
        onPress={() => router.navigate(`/client/${client.clientId}`)}
        style={styles.row}
      >
        <Avatar name={client.alias ?? ''} tone={status === 'active' ? 'primary' : 'neutral'} />
        <View style={[styles.content, !isStacked && styles.inline]}>
          <View style={!isStacked && styles.fill}>
            <Text variant="bodyBold">{name}</Text>
            {details.map((detail) => (
              <Text key={detail} variant="small" color="textSecondary">
                {detail}
              </Text>
            ))}
          </View>
          <View style={isStacked ? styles.badgeRow : styles.badgeColumn}>
            <ClientStatusBadge status={status} />
            {count > 0 && (
              <Text variant="captionBold" color="help">
                {t('clients.row.newCount', { count })}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
});

export function ClientRowSkeleton(): ReactNode {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={44} height={44} radius={RADIUS.input} />
      <View style={styles.content}>
        <SkeletonBlock width="55%" height={16} />
        <SkeletonBlock width="80%" />
      </View>
      <SkeletonBlock width={56} height={24} radius={RADIUS.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.card },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  content: { flex: 1, gap: 6 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  badgeColumn: { alignItems: 'flex-end', gap: SPACING.xs },
  badgeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
