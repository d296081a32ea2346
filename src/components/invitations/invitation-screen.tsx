import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Intro } from '@/components/access/intro';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateFormat } from '@/hooks/use-date-format';
import { useGoBack } from '@/hooks/use-go-back';
import { useHasExpired } from '@/hooks/use-has-expired';
import { useShareInvitation } from '@/hooks/use-share-invitation';
import { useGetInvitationStatusQuery } from '@/store/api/invitation-status';
import type { Invitation } from '@/types/api';

import { InvitationLink } from './invitation-link';
import { InvitationOutcome } from './invitation-outcome';
import { QrCode } from './qr-code';
import { RevokeDialog } from './revoke-dialog';

/** The ways to hand over an invitation, for as long as it is pending. */
export function InvitationScreen({ invitation }: { invitation: Invitation }): ReactNode {
  const { data, fulfilledTimeStamp, refetch } = useGetInvitationStatusQuery(invitation.code);
  const hasExpired = useHasExpired(invitation.expiresAt, fulfilledTimeStamp);
  const status = data ?? invitation.status;

  if (status !== 'pending') return <InvitationOutcome outcome={status} alias={invitation.alias} />;
  if (hasExpired) return <InvitationOutcome outcome="expired" alias={invitation.alias} />;
  return <PendingInvitation invitation={invitation} onRefresh={refetch} />;
}

interface PendingInvitationProps {
  invitation: Invitation;
  onRefresh: () => Promise<unknown>;
}

/** The client may look at this screen to scan it, so neither it nor its dialog shows the alias. */
function PendingInvitation({ invitation, onRefresh }: PendingInvitationProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const formatDate = useDateFormat();
  const [isRevoking, setIsRevoking] = useState(false);
  const { shareInvitation, errorMessage } = useShareInvitation(invitation);
  const { alias, url, expiresAt } = invitation;
  const date = formatDate(expiresAt, 'dayMonthTime');
  useAnnouncement(t('invitations.ready.title'));

  return (
    <Screen
      header={
        <ScreenHeader
          leading={<BackButton kind="close" />}
          trailing={
            <Button
              variant="dangerText"
              size="compact"
              label={t('invitations.revoke.action')}
              onPress={() => setIsRevoking(true)}
              style={styles.revokeButton}
            />
          }
        />
      }
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            icon="share-outline"
            label={t('invitations.ready.share')}
            onPress={shareInvitation}
          />
          <Button variant="text" label={t('common.done')} onPress={goBack} />
        </>
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    >
      <Intro
        title={t('invitations.ready.title')}
        description={t('invitations.ready.validity', { date })}
      />
      <Card style={styles.qrCard}>
        <QrCode text={url} label={t('invitations.ready.qrCode')} />
        <Text variant="small" color="textSecondary" centered>
          {t('invitations.ready.scanHint')}
        </Text>
      </Card>
      <InvitationLink url={url} />
      {alias && <Footnote text={t('invitations.aliasNote')} />}
      {isRevoking && (
        <RevokeDialog id={invitation.id} onClose={() => setIsRevoking(false)} onRevoked={goBack} />
      )}
    </Screen>
  );
}

export function InvitationScreenSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={32} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock height={310} radius={RADIUS.card} />
      <SkeletonBlock height={64} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  revokeButton: { marginRight: -SPACING.lg },
  qrCard: { alignItems: 'center' },
});
