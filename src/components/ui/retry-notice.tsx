import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isKnownError } from '@/hooks/use-error-message';

import { Button } from './button';
import { Notice } from './notice';

interface RetryNoticeProps {
  message: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Accompanies content that is incomplete or out of date because a load failed. */
export function RetryNotice({ message, error, onRetry, isRetrying }: RetryNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = isKnownError(error) && error.code === 'offline';
  return (
    <Notice
      tone={isOffline ? 'neutral' : 'warning'}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={message}
    >
      <Button
        variant="surface"
        size="compact"
        label={t('common.retry')}
        busy={isRetrying}
        onPress={onRetry}
      />
    </Notice>
  );
}
