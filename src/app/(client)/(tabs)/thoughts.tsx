import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { ThoughtList } from '@/components/thought-log/thought-list';
import { ScreenFrame } from '@/components/ui/screen';
import { TabHeading } from '@/components/ui/screen-header';

export default function ThoughtsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame
      header={<ClientHeader leading={<TabHeading title={t('common.tabs.thoughts')} />} />}
    >
      <ThoughtList />
    </ScreenFrame>
  );
}
