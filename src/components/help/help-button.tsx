import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';

import { EmergencySheet } from './emergency-sheet';

/** The sheet is no route, so it opens offline, signed out, before consent and while locked. */
export function HelpButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        variant="helpSecondary"
        size="compact"
        icon="call-outline"
        label={t('help.open')}
        onPress={openSheet}
      />
      {isSheetOpen && <EmergencySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
