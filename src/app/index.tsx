import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/use-store';
import { selectAccessLevel, selectSignOutReason } from '@/store/session';

/** Sends the user to the first screen of their access level. */
export default function HomeRedirect(): ReactNode {
  const accessLevel = useAppSelector(selectAccessLevel);
  const signOutReason = useAppSelector(selectSignOutReason);

  switch (accessLevel) {
    case 'client':
      return <Redirect href="/today" />;
    case 'psychologist':
      return <Redirect href="/clients" />;
    case 'consentRequired':
      return <Redirect href="/consent" />;
    default:
      return <Redirect href={signOutReason === 'sessionExpired' ? '/sign-in' : '/welcome'} />;
  }
}
