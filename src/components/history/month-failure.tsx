import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { RetryNotice } from '@/components/ui/retry-notice';

import type { MonthJournal } from './month-journal';

/** Replaces the grid of a month of which nothing is known, so that it never reads as empty. */
export function MonthFailure({ status, error, refresh }: MonthJournal): ReactNode {
  const { t } = useTranslation();
  const retryLoad = (): void => void refresh();
  if (status === 'error') return <ErrorState error={error} onRetry={retryLoad} />;
  return (
    <EmptyState
      scene="offline"
      title={t('history.notOnPhoneTitle')}
      message={t('history.notOnPhoneMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: retryLoad }}
    />
  );
}

/** Follows the grid of a month of which only some entries are known. */
export function IncompleteMonthNotice({ status, error, refresh }: MonthJournal): ReactNode {
  const { t } = useTranslation();
  const isOffline = status === 'notOnPhone';
  return (
    <RetryNotice
      message={t(isOffline ? 'history.incompleteOffline' : 'history.incompleteError')}
      error={isOffline ? { code: 'offline' } : error}
      onRetry={() => void refresh()}
    />
  );
}
