import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientHeader } from '@/components/help/client-header';
import { ThoughtList } from '@/components/thought-log/thought-list';
import { ScreenFrame } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';

export default function ThoughtsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ClientHeader leading={<Heading>{t('common.tabs.thoughts')}</Heading>} />}>
      <ThoughtList />
    </ScreenFrame>
  );
}
