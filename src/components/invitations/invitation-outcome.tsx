import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useAnnouncement } from '@/hooks/use-announcement';

const SCENES = {
  redeemed: 'done',
  revoked: 'private',
  expired: 'waiting',
  missing: 'invitation',
} as const;

interface InvitationOutcomeProps {
  outcome: keyof typeof SCENES;
  /** Prefills the invitation that replaces this one. */
  alias?: string | null;
}

/** Replaces the link and the QR code once they no longer work. */
export function InvitationOutcome({ outcome, alias }: InvitationOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const title = t(`invitations.outcome.${outcome}.title`);
  useAnnouncement(title);

  function getAction(): ButtonProps {
    switch (outcome) {
      case 'redeemed':
        return {
          label: t('invitations.outcome.showClients'),
          onPress: () => router.dismissTo('/clients'),
        };
      case 'missing':
        return {
          label: t('invitations.outcome.showInvitations'),
          onPress: () => router.dismissTo('/invitations'),
        };
      default:
        return {
          label: t('invitations.list.inviteAgain'),
          onPress: () => router.replace({ pathname: '/invitation/new', params: { alias } }),
        };
    }
  }

  return (
    <Screen
      header={<ScreenHeader leading={<BackButton kind="close" />} />}
      footer={<Button {...getAction()} />}
    >
      <EmptyState
        scene={SCENES[outcome]}
        title={title}
        message={t(`invitations.outcome.${outcome}.message`)}
      />
    </Screen>
  );
}
