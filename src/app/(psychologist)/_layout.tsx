import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FORM_OPTIONS, STACK_OPTIONS } from '@/components/navigation/screen-options';
import { useLiveUpdates } from '@/hooks/use-live-updates';

export const unstable_settings = { anchor: '(tabs)' };

export default function PsychologistLayout(): ReactNode {
  useLiveUpdates();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="invitation/new" options={FORM_OPTIONS} />
      <Stack.Screen name="invitation/[id]" options={FORM_OPTIONS} />
      {/* iOS 26 goes back on a swipe from anywhere, which would take the calendar's own swipe. */}
      <Stack.Screen name="client/[clientId]/index" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}
