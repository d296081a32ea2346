import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/components/lock/app-lock-row';
import { AboutGroup } from '@/components/settings/about-group';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { ActionCard } from '@/components/ui/action-card';
import { Avatar } from '@/components/ui/avatar';
import { Footnote } from '@/components/ui/footnote';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader, TabHeading } from '@/components/ui/screen-header';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';

export default function PsychologistSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAppSelector(selectAccount);
  if (!account) return null;

  return (
    <Screen header={<ScreenHeader leading={<TabHeading title={t('common.tabs.settings')} />} />}>
      <ActionCard
        leading={<Avatar name={account.displayName} />}
        title={account.displayName}
        description={account.email}
        onPress={() => router.navigate('/account')}
      />
      <ListGroup title={t('settings.privacyGroup')}>
        <AppLockRow />
      </ListGroup>
      <Footnote text={t('settings.psychologistNote')} />
      <ListGroup title={t('settings.accountGroup')}>
        <ListRow
          icon="person-outline"
          label={t('settings.nameEmailAndPassword')}
          onPress={() => router.navigate('/account')}
        />
        <SignOutRow />
      </ListGroup>
      <AboutGroup />
    </Screen>
  );
}
