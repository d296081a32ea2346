import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useGetClientsQuery } from '@/store/api/clients';
import type { ClientSummary } from '@/types/api';

import { ClientTitle } from './client-title';

interface ClientGuardProps {
  clientId: string;
  skeleton: ReactNode;
  renderJournal: (client: ClientSummary, refetchClient: () => Promise<unknown>) => ReactNode;
}

/** Mounts a screen of a client's journal only while the link is active, and otherwise says why. */
export function ClientGuard({ clientId, skeleton, renderJournal }: ClientGuardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: clients, error, isFetching, refetch } = useGetClientsQuery();
  // A client who was linked again has several rows, and the list puts the active one first.
  const client = clients?.find((row) => row.clientId === clientId);
  if (client?.status === 'active') return renderJournal(client, refetch);

  function renderContent(): ReactNode {
    if (!client && error) {
      return <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
    }
    if (!clients) return skeleton;
    const reason = client ? 'ended' : 'missing';
    return (
      <EmptyState
        scene={client ? 'private' : 'search'}
        title={t(`clientDetail.${reason}.title`)}
        message={t(`clientDetail.${reason}.message`)}
        action={{
          label: t('clientDetail.backToClients'),
          variant: 'secondary',
          onPress: () => router.dismissTo('/clients'),
        }}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader leading={<BackButton />} />}>
      {client && <ClientTitle client={client} />}
      {renderContent()}
    </Screen>
  );
}
