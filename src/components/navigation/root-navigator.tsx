import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/use-store';
import { selectAccessLevel, selectAccount } from '@/store/session';

import { STACK_OPTIONS } from './screen-options';

/** The route guards. A route that its guard refuses falls back to `index`, which redirects. */
export function RootNavigator(): ReactNode {
  const accessLevel = useAppSelector(selectAccessLevel);
  const hasConsented = useAppSelector((state) => selectAccount(state)?.hasConsented ?? false);
  const isSignedOut = accessLevel === 'signedOut';
  const isClient = accessLevel === 'client';
  const isPsychologist = accessLevel === 'psychologist';
  const isConsentRequired = accessLevel === 'consentRequired';

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      <Stack.Protected guard={isSignedOut}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Protected guard={isConsentRequired}>
        <Stack.Screen name="consent" />
      </Stack.Protected>
      <Stack.Protected guard={isClient}>
        <Stack.Screen name="(client)" />
      </Stack.Protected>
      <Stack.Protected guard={isPsychologist}>
        <Stack.Screen name="(psychologist)" />
      </Stack.Protected>
      <Stack.Protected guard={isClient || (isConsentRequired && hasConsented)}>
        <Stack.Screen name="my-data" />
      </Stack.Protected>
      <Stack.Protected guard={isClient || isPsychologist}>
        <Stack.Screen name="account" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedOut || isClient}>
        <Stack.Screen name="invite/index" />
      </Stack.Protected>
    </Stack>
  );
}
