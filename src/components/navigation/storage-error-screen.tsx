import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAppDispatch } from '@/hooks/use-store';
import { resetStorage, restoreSession } from '@/store/session';

import { MessageScreen } from './message-screen';

export function StorageErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function confirmReset(): void {
    setIsConfirmingReset(false);
    void dispatch(resetStorage());
  }

  return (
    <>
      <MessageScreen
        scene="error"
        title={t('common.storageError.title')}
        message={t('common.storageError.message')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => void dispatch(restoreSession()),
        }}
        footer={
          <Button
            variant="dangerText"
            label={t('common.storageError.reset')}
            onPress={() => setIsConfirmingReset(true)}
          />
        }
      />
      {isConfirmingReset && (
        <Dialog
          title={t('common.storageError.resetTitle')}
          message={t('common.storageError.resetMessage')}
          actions={[
            {
              label: t('common.storageError.resetConfirm'),
              variant: 'danger',
              onPress: confirmReset,
            },
          ]}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
