import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientGuard } from '@/components/client-detail/client-guard';
import { ClientThoughtLog } from '@/components/client-detail/client-thought-log';
import { ThoughtLogContentSkeleton } from '@/components/thought-log/thought-log-content';

export default function ClientThoughtLogScreen(): ReactNode {
  const { clientId, id } = useLocalSearchParams<{ clientId: string; id: string }>();
  return (
    <ClientGuard
      clientId={clientId}
      skeleton={<ThoughtLogContentSkeleton />}
      renderJournal={(client) => <ClientThoughtLog client={client} id={id} />}
    />
  );
}
