import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export function AboutGroup(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListGroup title={t('settings.appGroup')}>
      <ListRow
        icon="information-circle-outline"
        label={t('settings.about.title')}
        onPress={() => router.navigate('/about')}
      />
    </ListGroup>
  );
}
