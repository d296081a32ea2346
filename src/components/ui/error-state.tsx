import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/use-announcement';
import { isKnownError, useErrorMessage } from '@/hooks/use-error-message';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Replaces content that could not be loaded, for lack of a connection or any other cause. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);
  const isOffline = isKnownError(error) && error.code === 'offline';
  useAnnouncement(message);
  return (
    <EmptyState
      scene={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry, busy: isRetrying }}
    />
  );
}
