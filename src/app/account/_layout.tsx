import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/components/navigation/screen-options';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccessLevel } from '@/store/session';

export default function AccountLayout(): ReactNode {
  const isPsychologist = useAppSelector(selectAccessLevel) === 'psychologist';
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isPsychologist}>
        <Stack.Screen name="name" />
      </Stack.Protected>
    </Stack>
  );
}
