import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { resetStorage, restoreSession, selectEntryCountAtRisk } from '@/store/session';
import type { AppThunk } from '@/store/types';

import { MessageScreen } from './message-screen';

export function StorageErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entryCountAtRisk = useAppSelector(selectEntryCountAtRisk);
  const { runRequest, isRunning } = useRequest();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [hasFailedAgain, setHasFailedAgain] = useState(false);

  function attemptRecovery(thunk: AppThunk): void {
    setIsConfirmingReset(false);
    void runRequest(async () => {
      await dispatch(thunk);
      // A recovery that succeeds replaces this screen.
      setHasFailedAgain(true);
    });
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
          busy: isRunning,
          onPress: () => attemptRecovery(restoreSession()),
        }}
        footer={
          <>
            {hasFailedAgain && (
              <Notice tone="error" message={t('common.storageError.stillFailing')} />
            )}
            <Button
              variant="dangerText"
              label={t('common.storageError.reset')}
              onPress={() => setIsConfirmingReset(true)}
            />
          </>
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
              onPress: () => attemptRecovery(resetStorage()),
            },
          ]}
          onCancel={() => setIsConfirmingReset(false)}
        >
          {entryCountAtRisk ? (
            <Notice
              tone="warning"
              icon="warning-outline"
              message={t('common.storageError.entriesAtRisk', { count: entryCountAtRisk })}
            />
          ) : null}
        </Dialog>
      )}
    </>
  );
}
