import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { LinkedProfessional } from '@/components/privacy/linked-professional';
import { StopSharingDialog } from '@/components/privacy/stop-sharing-dialog';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useActiveLink } from '@/hooks/use-active-link';
import { useAppDispatch } from '@/hooks/use-store';
import { refreshSession } from '@/store/session';

export default function ProfessionalScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const link = useActiveLink();
  const [isStoppingSharing, setIsStoppingSharing] = useState(false);

  // The psychologist may have ended the link since the account was last fetched.
  useEffect(() => {
    void dispatch(refreshSession());
  }, [dispatch]);

  if (!link) {
    return (
      <Screen header={<ClientHeader />}>
        <EmptyState
          scene="private"
          title={t('settings.professional.unlinkedTitle')}
          message={t('settings.professional.unlinkedMessage')}
          action={{
            label: t('settings.professional.enterInvitation'),
            onPress: () => router.navigate('/invite'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<ClientHeader />}
      footer={
        <Button
          variant="secondary"
          icon="eye-off-outline"
          label={t('settings.stopSharing.action')}
          onPress={() => setIsStoppingSharing(true)}
        />
      }
    >
      <LinkedProfessional name={link.psychologistName} />
      {isStoppingSharing && <StopSharingDialog onClose={() => setIsStoppingSharing(false)} />}
    </Screen>
  );
}
