import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { InvitationForm } from '@/components/invitations/invitation-form';
import { InvitationScreen } from '@/components/invitations/invitation-screen';
import type { Invitation } from '@/types/api';

export default function NewInvitationScreen(): ReactNode {
  const { alias } = useLocalSearchParams<{ alias?: string }>();
  const [invitation, setInvitation] = useState<Invitation | null>(null);

  if (invitation) return <InvitationScreen invitation={invitation} />;
  return <InvitationForm defaultAlias={String(alias ?? '')} onCreated={setInvitation} />;
}
