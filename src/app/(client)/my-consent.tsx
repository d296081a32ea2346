import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentSkeleton } from '@/components/consent/consent-skeleton';
import { ClientHeader } from '@/components/help/client-header';
import { AcceptedConsents } from '@/components/privacy/accepted-consents';
import { WithdrawalCard } from '@/components/privacy/withdrawal-card';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';
import { useGetAcceptedConsentsQuery } from '@/store/api/consents';

export default function MyConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: consents, error, isFetching, refetch } = useGetAcceptedConsentsQuery();

  if (!consents) {
    return (
      <Screen header={<ClientHeader />}>
        {error ? (
          <ErrorState error={error} isRetrying={isFetching} onRetry={() => void refetch()} />
        ) : (
          <ConsentSkeleton />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={<ClientHeader />}>
      <Heading>{t('settings.consent.title')}</Heading>
      <AcceptedConsents consents={consents} />
      <WithdrawalCard />
    </Screen>
  );
}
