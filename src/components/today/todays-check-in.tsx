import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInCard } from '@/components/check-in/check-in-card';
import { RefusalNotice } from '@/components/sync/refusal-notice';
import { SyncBadge } from '@/components/sync/sync-badge';
import { ActionCard } from '@/components/ui/action-card';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { useCheckInDraft } from '@/hooks/use-check-in-draft';
import { useAppSelector } from '@/hooks/use-store';
import { selectCheckIn } from '@/store/journal';
import type { Emotion } from '@/types/api';

import { CheckInPrompt } from './check-in-prompt';

interface TodaysCheckInProps {
  today: string;
  isFirstCheckIn: boolean;
}

/** Today's main card: the question, or the answer with Edit. */
export function TodaysCheckIn({ today, isFirstCheckIn }: TodaysCheckInProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const checkIn = useAppSelector((state) => selectCheckIn(state, today));
  const hasDraft = useCheckInDraft(today) !== null;

  function openForm(emotion?: Emotion): void {
    router.navigate({ pathname: '/check-in', params: emotion ? { emotion } : {} });
  }

  return (
    <>
      {hasDraft && (
        <ActionCard
          background="primaryContainer"
          title={t('checkIn.today.draftTitle')}
          description={t('checkIn.today.draftDescription')}
          leading={<Icon name="document-text-outline" color="primary" />}
          onPress={openForm}
        />
      )}
      {checkIn ? (
        <>
          <CheckInCard
            size="large"
            checkIn={checkIn}
            title={t('checkIn.today.title')}
            badge={<SyncBadge sync={checkIn.sync} />}
            action={
              <Button
                variant="surface"
                size="compact"
                icon="pencil"
                label={t('common.edit')}
                accessibilityLabel={t('checkIn.today.edit')}
                onPress={openForm}
              />
            }
          />
          <RefusalNotice sync={checkIn.sync} />
        </>
      ) : (
        <CheckInPrompt isFirstCheckIn={isFirstCheckIn} onStart={openForm} />
      )}
    </>
  );
}
