import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ThoughtLogContent,
  ThoughtLogContentSkeleton,
} from '@/components/thought-log/thought-log-content';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useClientLabel } from '@/hooks/use-client-label';
import { useClientToday } from '@/hooks/use-client-today';
import { useGoBack } from '@/hooks/use-go-back';
import { toApiError } from '@/services/api-error';
import { useGetClientThoughtLogQuery } from '@/store/api/client-journal';
import type { ClientSummary } from '@/types/api';

/** One of a client's thought logs in full, as their psychologist reads it. */
export function ClientThoughtLog({ client, id }: { client: ClientSummary; id: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const name = useClientLabel()(client);
  const today = useClientToday(client);
  const query = useGetClientThoughtLogQuery({ clientId: client.clientId, id });
  const { currentData: log, error, isFetching, refetch } = query;

  function renderContent(): ReactNode {
    // Checked first, because a query keeps its previous data when a refetch fails.
    if (error && toApiError(error).code === 'not_found') {
      return (
        <EmptyState
          scene="search"
          title={t('clientDetail.deletedLog.title')}
          message={t('clientDetail.deletedLog.message')}
          action={{ label: t('clientDetail.deletedLog.action'), onPress: goBack }}
        />
      );
    }
    if (log) return <ThoughtLogContent log={log} today={today} />;
    if (error) return <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
    return <ThoughtLogContentSkeleton />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading={
            <>
              <BackButton />
              <Text variant="smallBold" color="textSecondary" numberOfLines={1} style={styles.name}>
                {t('clientDetail.readOnly', { name })}
              </Text>
            </>
          }
        />
      }
      refreshControl={<PullToRefresh onRefresh={refetch} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
