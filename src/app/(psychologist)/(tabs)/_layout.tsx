import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTabs } from '@/components/navigation/app-tabs';

export default function PsychologistTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppTabs
      tabs={[
        {
          routeName: 'clients',
          label: t('common.tabs.clients'),
          icon: 'people-outline',
          activeIcon: 'people',
        },
        {
          routeName: 'invitations',
          label: t('common.tabs.invitations'),
          icon: 'mail-outline',
          activeIcon: 'mail',
        },
        {
          routeName: 'profile',
          label: t('common.tabs.settings'),
          icon: 'settings-outline',
          activeIcon: 'settings',
        },
      ]}
    />
  );
}
