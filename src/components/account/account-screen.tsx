import type { ComponentProps, ReactNode } from 'react';

import { ClientHeader } from '@/components/help/client-header';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccessLevel } from '@/store/session';

/** A page that both roles use. Only a client gets the help button. */
export function AccountScreen(props: Omit<ComponentProps<typeof Screen>, 'header'>): ReactNode {
  const isClient = useAppSelector(selectAccessLevel) === 'client';
  return (
    <Screen
      header={isClient ? <ClientHeader /> : <ScreenHeader leading={<BackButton />} />}
      {...props}
    />
  );
}
