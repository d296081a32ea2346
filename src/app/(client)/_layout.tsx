import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { FORM_OPTIONS, STACK_OPTIONS } from '@/components/navigation/screen-options';
import { useReminderLifecycle } from '@/hooks/use-reminder';

export const unstable_settings = { anchor: '(tabs)' };

export default function ClientLayout(): ReactNode {
  useReminderLifecycle();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="check-in" options={FORM_OPTIONS} />
      <Stack.Screen name="thought-log/new" options={FORM_OPTIONS} />
      <Stack.Screen name="thought-log/[id]/edit" options={FORM_OPTIONS} />
    </Stack>
  );
}
