import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { InvitationOutcome } from '@/components/invitations/invitation-outcome';
import {
  InvitationScreen,
  InvitationScreenSkeleton,
} from '@/components/invitations/invitation-screen';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useGetInvitationsQuery } from '@/store/api/invitations';

export default function ListedInvitationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: invitations, error, isFetching, refetch } = useGetInvitationsQuery();
  const listedInvitation = invitations?.find((invitation) => invitation.id === id);
  // Retained after it leaves the list, so that the screen can show what became of it.
  const [invitation, setInvitation] = useState(listedInvitation);
  if (listedInvitation && listedInvitation !== invitation) setInvitation(listedInvitation);

  if (invitation?.id === id) return <InvitationScreen key={id} invitation={invitation} />;
  if (invitations && !error) return <InvitationOutcome outcome="missing" />;
  return (
    <Screen header={<ScreenHeader leading={<BackButton kind="close" />} />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      ) : (
        <InvitationScreenSkeleton />
      )}
    </Screen>
  );
}
