import { useRouter } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListGroup } from '@/components/ui/list-group';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenFrame, screenStyles } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { matchesQuery } from '@/domain/search';
import { useClientLabel } from '@/hooks/use-client-label';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useGetClientsQuery } from '@/store/api/clients';
import type { ClientSummary } from '@/types/api';

import { ClientRow, ClientRowSkeleton } from './client-row';
import { ClientSearch } from './client-search';
import { InviteHeader } from './invite-header';
import { StaleListNotice } from './stale-list-notice';

const SKELETON_ROW_COUNT = 4;

/** The clients in the server's order: active links first, each group by recent activity. */
export function ClientListScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const getClientLabel = useClientLabel();
  const [query, setQuery] = useState('');
  const { data: clients, error, isFetching, refetch } = useGetClientsQuery();
  useRefetchOnFocus(refetch);

  const matches = clients?.filter((client) => matchesQuery(getClientLabel(client), query)) ?? [];
  const isListEmpty = clients?.length === 0;
  const hasSearch = clients ? !isListEmpty : !error;
  const retryProps = { error, onRetry: refetch, isRetrying: isFetching };

  function renderRow({ item: client, index }: ListRenderItemInfo<ClientSummary>): ReactElement {
    const { status } = client;
    const isLast = matches[index + 1]?.status !== status;
    return (
      <View style={isLast && styles.groupEnd}>
        <ClientRow
          client={client}
          isFirst={matches[index - 1]?.status !== status}
          isLast={isLast}
        />
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (!clients) return error ? <ErrorState {...retryProps} /> : <ClientListSkeleton />;
    return isListEmpty ? (
      <EmptyState
        scene="people"
        title={t('clients.empty.title')}
        message={t('clients.empty.message')}
        action={{
          label: t('clients.empty.action'),
          onPress: () => router.navigate('/invitation/new'),
        }}
      />
    ) : (
      <EmptyState
        scene="search"
        title={t('clients.search.emptyTitle')}
        message={t('clients.search.emptyMessage')}
        action={{
          label: t('clients.search.showAll'),
          variant: 'secondary',
          onPress: () => setQuery(''),
        }}
      />
    );
  }

  return (
    <ScreenFrame
      header={<InviteHeader title={t('common.tabs.clients')} isListEmpty={isListEmpty} />}
    >
      {hasSearch && <ClientSearch query={query} onChange={setQuery} />}
      <FlatList
        tabIndex={0}
        data={matches}
        keyExtractor={({ linkId }) => linkId}
        renderItem={renderRow}
        ListHeaderComponent={clients && <StaleListNotice {...retryProps} />}
        ListEmptyComponent={renderPlaceholder()}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.content, styles.list]}
      />
    </ScreenFrame>
  );
}

function ClientListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <ClientRowSkeleton key={index} />
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  groupEnd: { paddingBottom: SPACING.lg },
});
