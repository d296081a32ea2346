import { useRouter } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { InviteHeader } from '@/components/clients/invite-header';
import { StaleListNotice } from '@/components/clients/stale-list-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Footnote } from '@/components/ui/footnote';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenFrame, screenStyles } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useGetInvitationsQuery } from '@/store/api/invitations';
import type { Invitation } from '@/types/api';

import { InvitationCard, InvitationCardSkeleton } from './invitation-card';
import { RevokeDialog } from './revoke-dialog';

export function InvitationListScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const {
    data: invitations,
    error,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  } = useGetInvitationsQuery();
  useRefetchOnFocus(refetch);
  // Held outside the card, which a live update can remove while the dialog is open.
  const [invitationToRevoke, setInvitationToRevoke] = useState<Invitation | null>(null);
  const retryProps = { error, onRetry: refetch, isRetrying: isFetching };

  function renderPlaceholder(): ReactElement {
    if (invitations) {
      return (
        <EmptyState
          scene="invitation"
          title={t('invitations.list.emptyTitle')}
          message={t('invitations.list.emptyMessage')}
          action={{
            label: t('invitations.create'),
            onPress: () => router.navigate('/invitation/new'),
          }}
        />
      );
    }
    if (error) return <ErrorState {...retryProps} />;
    return (
      <Skeleton>
        <InvitationCardSkeleton />
        <InvitationCardSkeleton />
      </Skeleton>
    );
  }

  return (
    <ScreenFrame
      header={
        <InviteHeader
          title={t('common.tabs.invitations')}
          isListEmpty={invitations?.length === 0}
        />
      }
    >
      <FlatList
        tabIndex={0}
        data={invitations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <InvitationCard
              invitation={item}
              confirmedAt={fulfilledTimeStamp}
              onRevoke={() => setInvitationToRevoke(item)}
            />
          </View>
        )}
        ListHeaderComponent={invitations && <StaleListNotice {...retryProps} />}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          invitations?.length ? (
            <Footnote icon="information-circle-outline" text={t('invitations.list.footnote')} />
          ) : null
        }
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        contentContainerStyle={[screenStyles.content, styles.list]}
      />
      {invitationToRevoke && (
        <RevokeDialog
          id={invitationToRevoke.id}
          alias={invitationToRevoke.alias}
          onClose={() => setInvitationToRevoke(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  row: { paddingBottom: SPACING.lg },
});
