import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectUnsentCount } from '@/store/outbox';
import { selectAccount, signOut } from '@/store/session';

/** Signs out after a confirmation that warns about unsent entries. It needs no connection. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const unsentCount = useAppSelector(selectUnsentCount);
  const { runRequest, isRunning, error } = useRequest();
  if (!account) return null;

  async function confirmSignOut(): Promise<void> {
    await dispatch(signOut());
    onClose();
  }

  return (
    <Dialog
      title={t('settings.signOut.title')}
      message={t(`settings.signOut.${account.role}Message`)}
      actions={[
        {
          label: t(unsentCount > 0 ? 'settings.signOut.confirmAnyway' : 'settings.signOut.action'),
          busy: isRunning,
          onPress: () => void runRequest(confirmSignOut),
        },
      ]}
      error={error ? t('errors.unknown') : undefined}
      onCancel={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('settings.signOut.unsent', { count: unsentCount })}
        />
      )}
      {!account.emailConfirmed && (
        <Notice tone="neutral" icon="mail-outline" message={t('settings.signOut.unconfirmed')} />
      )}
    </Dialog>
  );
}
