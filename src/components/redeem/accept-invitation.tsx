import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FactList } from '@/components/access/fact-list';
import { Intro } from '@/components/access/intro';
import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useGoHome } from '@/hooks/use-go-home';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch } from '@/hooks/use-store';
import { acceptInvitation, refreshSession } from '@/store/session';

import { InvitationFailure, isInvitationUnusable } from './invitation-failure';
import { InviterCard } from './inviter-card';
import type { PendingInvitationProps } from './redeem-form';

/** Links an existing journal, which nobody reads now, to the psychologist who sent `code`. */
export function AcceptInvitation({
  code,
  psychologistName: name,
}: PendingInvitationProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goHome = useGoHome();
  const getErrorMessage = useErrorMessage();
  const { runRequest, isRunning, error, clearError } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  function shareJournal(): void {
    void runRequest(async () => {
      try {
        await dispatch(acceptInvitation(code));
      } catch (failure) {
        // A link may exist all the same: the response was lost, or another phone made one.
        await dispatch(refreshSession());
        throw failure;
      }
    });
  }

  function closeDialog(): void {
    setIsConfirming(false);
    clearError();
  }

  if (error && isInvitationUnusable(error)) {
    return <InvitationFailure error={error} isRetrying={isRunning} onRetry={shareJournal} />;
  }

  return (
    <Screen
      header={<ClientHeader />}
      footer={
        <>
          <Button
            label={t('access.invitation.accept.submit')}
            onPress={() => setIsConfirming(true)}
          />
          <Button variant="text" label={t('access.invitation.accept.dismiss')} onPress={goHome} />
        </>
      }
    >
      <Intro title={t('access.invitation.title')} />
      <InviterCard name={name} />
      <Text color="textSecondary">{t('access.invitation.accept.description')}</Text>
      <FactList
        facts={[
          { icon: 'eye-outline', text: t('access.invitation.accept.reads', { name }) },
          { icon: 'create-outline', text: t('access.invitation.accept.readOnly') },
          { icon: 'hand-left-outline', text: t('access.invitation.accept.reversible') },
        ]}
      />
      {isConfirming && (
        <Dialog
          title={t('access.invitation.accept.confirmTitle', { name })}
          message={t('access.invitation.accept.confirmMessage', { name })}
          actions={[
            {
              label: t('access.invitation.accept.confirm'),
              busy: isRunning,
              onPress: shareJournal,
            },
          ]}
          error={error ? getErrorMessage(error) : undefined}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
