import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

import { SignOutDialog } from './sign-out-dialog';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
