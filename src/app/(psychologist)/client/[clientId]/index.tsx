import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientDetailSkeleton } from '@/components/client-detail/client-detail-skeleton';
import { ClientGuard } from '@/components/client-detail/client-guard';
import { ClientJournal } from '@/components/client-detail/client-journal';

export default function ClientDetailScreen(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <ClientGuard
      clientId={clientId}
      skeleton={<ClientDetailSkeleton />}
      renderJournal={(client, refetchClient) => (
        <ClientJournal key={client.linkId} client={client} refetchClient={refetchClient} />
      )}
    />
  );
}
