import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { AppLockRow } from '@/components/lock/app-lock-row';
import { ReminderSettings } from '@/components/reminder/reminder-settings';
import { AboutGroup } from '@/components/settings/about-group';
import { SharingCard } from '@/components/settings/sharing-card';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { TabHeading } from '@/components/ui/screen-header';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

export default function ClientSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isEmailUnconfirmed = useAppSelector(selectAccount)?.emailConfirmed === false;
  return (
    <Screen header={<ClientHeader leading={<TabHeading title={t('common.tabs.settings')} />} />}>
      <SharingCard />
      <ReminderSettings />
      <ListGroup title={t('settings.privacyGroup')}>
        <AppLockRow />
        <ListRow
          icon="document-text-outline"
          label={t('settings.consent.title')}
          onPress={() => router.navigate('/my-consent')}
        />
        <ListRow
          icon="download-outline"
          label={t('dataExport.title')}
          onPress={() => router.navigate('/my-data/download')}
        />
      </ListGroup>
      <ListGroup title={t('settings.accountGroup')}>
        <ListRow
          icon="person-outline"
          label={t('settings.emailAndPassword')}
          description={isEmailUnconfirmed ? t('settings.emailUnconfirmed') : undefined}
          onPress={() => router.navigate('/account')}
        />
        <SignOutRow />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('settings.deletion.title')}
          trailing={null}
          onPress={() => router.navigate('/my-data/delete')}
        />
      </ListGroup>
      <AboutGroup />
    </Screen>
  );
}
