import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import type { ThoughtLogResult } from '@/hooks/use-thought-log';

import { ThoughtLogContentSkeleton } from './thought-log-content';

/** The screen for a log of the client's own that is loading, unreachable or deleted. */
export function UnavailableThoughtLog({
  status,
  refresh,
}: Pick<ThoughtLogResult, 'status' | 'refresh'>): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<ClientHeader />}>
      {status === 'loading' && <ThoughtLogContentSkeleton />}
      {status === 'notOnPhone' && <ErrorState error={{ code: 'offline' }} onRetry={refresh} />}
      {status === 'error' && (
        <ErrorState error={{ code: 'service_unavailable' }} onRetry={refresh} />
      )}
      {status === 'notFound' && (
        <EmptyState
          scene="search"
          title={t('thoughts.detail.missingTitle')}
          message={t('thoughts.detail.missingMessage')}
          action={{
            label: t('thoughts.detail.missingAction'),
            onPress: () => router.dismissTo('/thoughts'),
          }}
        />
      )}
    </Screen>
  );
}
