import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StopSharingDialog } from '@/components/privacy/stop-sharing-dialog';
import { useGoHome } from '@/hooks/use-go-home';

import { InvitationMessage } from './invitation-message';

interface ExistingLinkProps {
  /** The psychologist who reads the journal now. */
  linkedName: string;
  inviterName: string;
}

/** An invitation opened by a client with an active link. Accepting one also ends here. */
export function ExistingLink({ linkedName, inviterName }: ExistingLinkProps): ReactNode {
  const { t } = useTranslation();
  const goHome = useGoHome();
  const [isStoppingSharing, setIsStoppingSharing] = useState(false);

  if (linkedName === inviterName) {
    return (
      <InvitationMessage
        scene="done"
        title={t('access.invitation.shared.title', { name: linkedName })}
        message={t('access.invitation.shared.message')}
        action={{ label: t('access.invitation.openJournal'), onPress: goHome }}
      />
    );
  }

  return (
    <>
      <InvitationMessage
        scene="people"
        title={t('access.invitation.linked.title')}
        message={t('access.invitation.linked.message', { linkedName, inviterName })}
        action={{ label: t('access.invitation.linked.keep'), onPress: goHome }}
        secondaryAction={{
          label: t('consent.options.stopSharing'),
          onPress: () => setIsStoppingSharing(true),
        }}
      />
      {isStoppingSharing && <StopSharingDialog onClose={() => setIsStoppingSharing(false)} />}
    </>
  );
}
