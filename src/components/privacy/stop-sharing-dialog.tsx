import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { useActiveLink } from '@/hooks/use-active-link';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequest } from '@/hooks/use-request';
import { useToast } from '@/hooks/use-toast';
import { useEndLinkMutation } from '@/store/api/links';

/** Ends the client's active link after a confirmation. */
export function StopSharingDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const link = useActiveLink();
  const [endLink] = useEndLinkMutation();
  const { runRequest, isRunning, error } = useRequest();
  if (!link) return null;

  async function stopSharing(linkId: string): Promise<void> {
    await endLink(linkId).unwrap();
    showToast(t('settings.stopSharing.done'));
    onClose();
  }

  return (
    <Dialog
      title={t('settings.stopSharing.title')}
      message={t('settings.stopSharing.message', { name: link.psychologistName })}
      actions={[
        {
          label: t('settings.stopSharing.action'),
          variant: 'danger',
          busy: isRunning,
          onPress: () => void runRequest(() => stopSharing(link.id)),
        },
      ]}
      error={error ? getErrorMessage(error) : undefined}
      cancelLabel={t('settings.stopSharing.cancel')}
      onCancel={onClose}
    />
  );
}
