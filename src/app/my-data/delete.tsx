import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Intro } from '@/components/access/intro';
import { ClientHeader } from '@/components/help/client-header';
import { DeleteAccountDialog } from '@/components/privacy/delete-account-dialog';
import { FactGroup } from '@/components/privacy/fact-group';
import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Footnote } from '@/components/ui/footnote';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsOnline } from '@/store/session';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<ClientHeader />}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.continue')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Intro
        title={t('settings.deletion.title')}
        description={t('settings.deletion.description')}
      />
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('settings.deletion.offline')}
        />
      )}
      <ActionCard
        leading={<Avatar icon="download-outline" />}
        title={t('settings.deletion.downloadTitle')}
        description={t('settings.deletion.downloadDescription')}
        onPress={() => router.navigate('/my-data/download')}
      />
      <FactGroup
        title={t('settings.deletion.removedGroup')}
        iconColor="error"
        facts={[
          { icon: 'book-outline', text: t('settings.deletion.removed.entries') },
          { icon: 'document-text-outline', text: t('settings.deletion.removed.consent') },
          { icon: 'people-outline', text: t('settings.deletion.removed.links') },
          { icon: 'key-outline', text: t('settings.deletion.removed.signIn') },
          { icon: 'phone-portrait-outline', text: t('settings.deletion.removed.phone') },
        ]}
      />
      <Footnote icon="information-circle-outline" text={t('settings.deletion.notRemoved')} />
      {isConfirming && <DeleteAccountDialog onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
