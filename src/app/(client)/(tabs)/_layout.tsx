import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppTabs } from '@/components/navigation/app-tabs';

export default function ClientTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppTabs
      tabs={[
        {
          routeName: 'today',
          label: t('common.tabs.today'),
          icon: 'sunny-outline',
          activeIcon: 'sunny',
        },
        {
          routeName: 'thoughts',
          label: t('common.tabs.thoughts'),
          icon: 'chatbubble-ellipses-outline',
          activeIcon: 'chatbubble-ellipses',
        },
        {
          routeName: 'history',
          label: t('common.tabs.history'),
          icon: 'calendar-outline',
          activeIcon: 'calendar',
        },
        {
          routeName: 'settings',
          label: t('common.tabs.settings'),
          icon: 'settings-outline',
          activeIcon: 'settings',
        },
      ]}
    />
  );
}
