import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useActiveLink } from '@/hooks/use-active-link';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useEndLinkMutation } from '@/store/api/links';
import { selectUnsentCount } from '@/store/outbox';
import { declineConsent } from '@/store/session';

/** For a client who never consented: declining deletes the account. */
export function DeclineFirstConsentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { runRequest, isRunning, error } = useRequest();
  return (
    <Dialog
      title={t('consent.declineFirst.title')}
      message={t('consent.declineFirst.message')}
      actions={[
        {
          label: t('consent.declineFirst.confirm'),
          variant: 'danger',
          busy: isRunning,
          onPress: () => void runRequest(() => dispatch(declineConsent())),
        },
      ]}
      error={error ? getErrorMessage(error) : undefined}
      cancelLabel={t('consent.keepReading')}
      onCancel={onClose}
    />
  );
}

type DeclineChoice = 'stopSharing' | 'keepSharing' | 'confirm';

/** For a later version: declining signs out and keeps the journal, shared or not. */
export function DeclineLaterConsentDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const link = useActiveLink();
  const unsentCount = useAppSelector(selectUnsentCount);
  const [endLink] = useEndLinkMutation();
  const [latestChoice, setLatestChoice] = useState<DeclineChoice | null>(null);
  const { runRequest, isRunning, error } = useRequest();

  async function declineVersion(choice: DeclineChoice): Promise<void> {
    setLatestChoice(choice);
    if (link && choice === 'stopSharing') await endLink(link.id).unwrap();
    await dispatch(declineConsent());
  }

  const choices: DeclineChoice[] = link ? ['stopSharing', 'keepSharing'] : ['confirm'];
  const actions = choices.map((choice): ButtonProps => ({
    label: t(`consent.declineLater.${choice}`),
    variant: 'secondary',
    // The link can end while the request runs, which leaves one button.
    busy: isRunning && (choice === latestChoice || !link),
    onPress: () => void runRequest(() => declineVersion(choice)),
  }));

  return (
    <Dialog
      title={t('consent.declineLater.title')}
      message={t('consent.declineLater.message')}
      actions={actions}
      error={error ? getErrorMessage(error) : undefined}
      cancelLabel={t('consent.keepReading')}
      onCancel={onClose}
    >
      {link && <Text>{t('consent.declineLater.sharing', { name: link.psychologistName })}</Text>}
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={t('consent.declineLater.unsent', { count: unsentCount })}
        />
      )}
    </Dialog>
  );
}
