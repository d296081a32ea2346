import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useHasExpired } from '@/hooks/use-has-expired';
import { useShareInvitation } from '@/hooks/use-share-invitation';
import type { Invitation } from '@/types/api';

interface InvitationCardProps {
  invitation: Invitation;
  /** When the server last listed `invitation` as pending. */
  confirmedAt: number | undefined;
  onRevoke: () => void;
}

export function InvitationCard({
  invitation,
  confirmedAt,
  onRevoke,
}: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const formatDate = useDateFormat();
  const { id, alias, expiresAt } = invitation;
  const hasExpired = useHasExpired(expiresAt, confirmedAt);
  const { shareInvitation, errorMessage } = useShareInvitation(invitation);
  const name = alias ?? t('invitations.unnamed');
  const status = t(hasExpired ? 'invitations.list.expired' : 'invitations.list.pending');
  const expiry = t(hasExpired ? 'invitations.list.expiredOn' : 'invitations.list.expiresOn', {
    date: formatDate(expiresAt, 'dayMonthTime'),
  });

  const actions: ButtonProps[] = hasExpired
    ? [
        {
          label: t('invitations.list.inviteAgain'),
          icon: 'refresh',
          onPress: () => router.navigate({ pathname: '/invitation/new', params: { alias } }),
        },
      ]
    : [
        {
          label: t('invitations.list.shareAgain'),
          icon: 'share-outline',
          onPress: shareInvitation,
        },
        { label: t('invitations.revoke.action'), variant: 'dangerText', onPress: onRevoke },
      ];

  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={[name, status, expiry].join(', ')}
        accessibilityHint={hasExpired ? undefined : t('invitations.list.openHint')}
        onPress={() => router.navigate(`/invitation/${id}`)}
        style={styles.summary}
      >
        <Avatar icon="qr-code-outline" tone={hasExpired ? 'neutral' : 'primary'} />
        <View style={styles.labels}>
          <View style={styles.titleRow}>
            <Text variant="bodyBold" style={styles.name}>
              {name}
            </Text>
            <Badge label={status} tone={hasExpired ? 'neutral' : 'warning'} />
          </View>
          <Text variant="small" color="textSecondary">
            {expiry}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            size="compact"
            accessibilityLabel={t('invitations.list.actionLabel', { action: action.label, name })}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}

export function InvitationCardSkeleton(): ReactNode {
  return (
    <Card>
      <View style={styles.summary}>
        <SkeletonBlock width={44} height={44} radius={RADIUS.input} />
        <View style={[styles.labels, styles.skeletonLabels]}>
          <SkeletonBlock width="50%" height={16} />
          <SkeletonBlock width="80%" />
        </View>
      </View>
      <SkeletonBlock width={128} height={36} radius={RADIUS.pill} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: SPACING.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  labels: { flex: 1, gap: 2 },
  skeletonLabels: { gap: SPACING.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
