import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';
import { useGoHome } from '@/hooks/use-go-home';
import { useAppSelector } from '@/hooks/use-store';
import type { ApiError } from '@/services/api-error';
import { selectAccount } from '@/store/session';

import { InvitationMessage } from './invitation-message';

const UNUSABLE_INVITATION_CODES = ['invitation_invalid', 'invitation_expired', 'invitation_used'];

/** Whether `error` rules the invitation out, so that trying again cannot help. */
export function isInvitationUnusable(error: ApiError): boolean {
  return UNUSABLE_INVITATION_CODES.includes(error.code);
}

interface InvitationFailureProps {
  error: ApiError;
  isRetrying: boolean;
  onRetry: () => void;
}

export function InvitationFailure({
  error,
  isRetrying,
  onRetry,
}: InvitationFailureProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goHome = useGoHome();
  const getErrorMessage = useErrorMessage();
  const isSignedIn = useAppSelector(selectAccount) !== null;

  const retry = {
    label: t('common.retry'),
    icon: 'refresh',
    busy: isRetrying,
    onPress: onRetry,
  } as const;
  const pasteAnotherAction = {
    label: t('access.invitation.pasteAnother'),
    onPress: () => router.dismissTo('/invite'),
  };

  function openSignIn(): void {
    // Nothing is left to do with this invitation, so sign-in must not lead back to it.
    if (router.canDismiss()) router.dismissAll();
    router.replace('/sign-in');
  }

  const enterAccount = isSignedIn
    ? { label: t('access.invitation.openJournal'), onPress: goHome }
    : { label: t('access.signIn.submit'), onPress: openSignIn };

  switch (error.code) {
    case 'invitation_invalid':
      return (
        <InvitationMessage
          scene="search"
          title={t('access.invitation.invalid.title')}
          message={t('access.invitation.invalid.message')}
          action={pasteAnotherAction}
        />
      );
    case 'invitation_expired':
      return (
        <InvitationMessage
          scene="waiting"
          title={t('access.invitation.expired.title')}
          message={t('access.invitation.expired.message')}
          action={pasteAnotherAction}
        />
      );
    case 'invitation_used':
      return (
        <InvitationMessage
          scene="invitation"
          title={t('access.invitation.used.title')}
          message={t(`access.invitation.used.${isSignedIn ? 'signedInMessage' : 'message'}`)}
          action={enterAccount}
          secondaryAction={pasteAnotherAction}
        />
      );
    case 'rate_limited':
      return (
        <InvitationMessage
          scene="private"
          title={t('access.invitation.rateLimited.title')}
          message={t('access.invitation.rateLimited.message')}
          action={retry}
        />
      );
    default:
      return (
        <InvitationMessage
          scene={error.code === 'offline' ? 'offline' : 'error'}
          title={t(error.code === 'offline' ? 'common.offlineTitle' : 'common.errorTitle')}
          message={getErrorMessage(error)}
          action={retry}
        />
      );
  }
}
