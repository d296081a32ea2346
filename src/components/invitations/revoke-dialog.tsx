import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';
import { useRevokeInvitationMutation } from '@/store/api/invitations';

interface RevokeDialogProps {
  id: string;
  /** Names the invitation in the title. */
  alias?: string | null;
  onClose: () => void;
  /** Called instead of `onClose` after a successful revocation. */
  onRevoked?: () => void;
}

export function RevokeDialog({
  id,
  alias,
  onClose,
  onRevoked = onClose,
}: RevokeDialogProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [revokeInvitation] = useRevokeInvitationMutation();
  const { runRequest, isRunning, error } = useRequest();

  async function confirmRevocation(): Promise<void> {
    await revokeInvitation(id).unwrap();
    showToast(t('invitations.revoke.done'));
    onRevoked();
  }

  // A redeem may have won the race, and the psychologist must not believe that it was prevented.
  if (error?.code === 'invitation_not_pending' || error?.code === 'not_found') {
    return (
      <Dialog
        title={t('invitations.outcome.missing.title')}
        error={t('invitations.revoke.notPending')}
        actions={[]}
        cancelLabel={t('common.close')}
        onCancel={onClose}
      />
    );
  }

  return (
    <Dialog
      title={
        alias ? t('invitations.revoke.titleWithAlias', { alias }) : t('invitations.revoke.title')
      }
      message={t('invitations.revoke.message')}
      actions={[
        {
          label: t('invitations.revoke.confirm'),
          variant: 'danger',
          busy: isRunning,
          onPress: () => void runRequest(confirmRevocation),
        },
      ]}
      error={error ? getErrorMessage(error) : undefined}
      cancelLabel={t('invitations.revoke.cancel')}
      onCancel={onClose}
    />
  );
}
