import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { EmergencyContacts } from './emergency-contacts';

export function EmergencySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('help.title')}
      onClose={onClose}
      footer={<Button variant="text" label={t('common.close')} onPress={onClose} />}
    >
      <EmergencyContacts />
      <Text variant="small" color="textSecondary">
        {t('help.disclaimer')}
      </Text>
    </Sheet>
  );
}
