import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { useOpenEmergencySheet } from './emergency-sheet-provider';

export function HelpButton(): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenEmergencySheet();
  return (
    <Button
      variant="helpSecondary"
      size="compact"
      icon="call-outline"
      label={t('help.open')}
      onPress={openSheet}
    />
  );
}
