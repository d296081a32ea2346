/** What the thought list shows in place of its rows, and after the last one. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { RetryNotice } from '@/components/ui/retry-notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import type { LoadStatus } from '@/store/journal';

import { ThoughtLogCardSkeleton } from './thought-log-card';

interface ThoughtListPlaceholderProps {
  status: LoadStatus;
  onCreate: () => void;
  onRetry: () => void;
}

export function ThoughtListPlaceholder({
  status,
  onCreate,
  onRetry,
}: ThoughtListPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={72} />
          <ThoughtLogCardSkeleton />
          <ThoughtLogCardSkeleton />
          <ThoughtLogCardSkeleton />
        </Skeleton>
      );
    case 'ready':
      return (
        <EmptyState
          scene="thoughts"
          title={t('thoughts.list.emptyTitle')}
          message={t('thoughts.list.emptyMessage')}
          action={{ label: t('thoughts.list.emptyAction'), onPress: onCreate }}
        />
      );
    case 'notOnPhone':
    case 'error': {
      const isOffline = status === 'notOnPhone';
      return (
        <EmptyState
          scene={isOffline ? 'offline' : 'error'}
          title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
          message={t(isOffline ? 'thoughts.list.notOnPhone' : 'thoughts.list.failed')}
          // Secondary, because the floating button stays this screen's main action.
          action={{
            label: t('common.retry'),
            variant: 'secondary',
            icon: 'refresh',
            onPress: onRetry,
          }}
        />
      );
    }
  }
}

interface ThoughtListEndProps {
  status: LoadStatus | 'end';
  onRetry: () => void;
}

export function ThoughtListEnd({ status, onRetry }: ThoughtListEndProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'end') return null;
  if (status === 'ready' || status === 'loading') {
    return (
      <Skeleton>
        <ThoughtLogCardSkeleton />
      </Skeleton>
    );
  }
  const isOffline = status === 'notOnPhone';
  return (
    <RetryNotice
      message={t(isOffline ? 'thoughts.list.offline' : 'thoughts.list.incomplete')}
      error={isOffline ? { code: 'offline' } : undefined}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, paddingTop: SPACING.sm },
});
