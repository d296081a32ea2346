import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/brand/wordmark';
import { ClientHeader } from '@/components/help/client-header';
import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch } from '@/hooks/use-store';
import { toApiError } from '@/services/api-error';
import { playSaveHaptic } from '@/services/haptics';
import { useGetCurrentConsentQuery } from '@/store/api/consents';
import { acceptConsent } from '@/store/session';

import { ConsentReader } from './consent-reader';
import { ConsentSkeleton } from './consent-skeleton';

/** `notice` says what waits behind the consent, such as an invitation. */
export function ConsentScreen({ notice }: { notice?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: consent, error, isFetching, refetch } = useGetCurrentConsentQuery();
  const [firstVersion, setFirstVersion] = useState(consent?.version);
  if (consent && firstVersion === undefined) setFirstVersion(consent.version);
  const wasReplaced = firstVersion !== undefined && consent?.version !== firstVersion;
  useAnnouncement(wasReplaced ? t('errors.consent_outdated') : undefined);

  async function acceptVersion(version: string): Promise<void> {
    try {
      await dispatch(acceptConsent(version));
      playSaveHaptic();
    } catch (failure) {
      if (toApiError(failure).code !== 'consent_outdated') throw failure;
      await refetch().unwrap();
    }
  }

  if (!consent) {
    return (
      <Screen header={<ClientHeader leading={<Wordmark />} />}>
        {error ? (
          <ErrorState error={error} isRetrying={isFetching} onRetry={() => void refetch()} />
        ) : (
          <ConsentSkeleton />
        )}
      </Screen>
    );
  }

  return (
    <ConsentReader
      key={consent.version}
      consent={consent}
      onAccept={() => acceptVersion(consent.version)}
      notices={
        <>
          {wasReplaced && <Notice tone="warning" message={t('errors.consent_outdated')} />}
          {notice}
        </>
      }
    />
  );
}
