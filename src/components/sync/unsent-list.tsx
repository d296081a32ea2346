import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ClientHeader } from '@/components/help/client-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScreenFrame, screenStyles } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useGoBack } from '@/hooks/use-go-back';
import { useRequest } from '@/hooks/use-request';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { syncOutbox } from '@/store/outbox';
import { selectBackoff } from '@/store/outbox/slice';
import { selectIsOnline } from '@/store/session';
import { selectUnsentEntries } from '@/store/unsent-entries';

import { UnsentEntryCard } from './unsent-entry-card';

/** Every refused or waiting change, whatever its day and kind. */
export function UnsentList(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const today = useToday();
  const bottomInset = useBottomInset();
  const entries = useAppSelector(selectUnsentEntries);

  return (
    <ScreenFrame header={<ClientHeader />}>
      <FlatList
        tabIndex={0}
        data={entries}
        keyExtractor={({ sync }) => sync.outboxKey}
        renderItem={({ item }) => <UnsentEntryCard {...item} today={today} />}
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: SPACING.screen + bottomInset },
        ]}
        ListHeaderComponent={
          entries.length > 0 ? (
            <View style={styles.header}>
              <Heading>{t('sync.unsent.title')}</Heading>
              <Text color="textSecondary">{t('sync.unsent.description')}</Text>
              {entries.some(({ sync }) => sync.status === 'pending') && <DelayNotice />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            scene="done"
            title={t('sync.unsent.emptyTitle')}
            message={t('sync.unsent.emptyMessage')}
            action={{ label: t('sync.unsent.backToToday'), onPress: goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}

/** Says why entries are waiting, and lets the user skip the wait before the next attempt. */
function DelayNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasAttemptFailed = useAppSelector(selectBackoff) !== null;
  const { runRequest, isRunning } = useRequest();
  if (isOnline && !hasAttemptFailed) return null;

  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t(isOnline ? 'sync.unsent.unreachable' : 'sync.unsent.offline')}
    >
      <Button
        variant="surface"
        size="compact"
        icon="refresh"
        label={t('sync.unsent.sendNow')}
        busy={isRunning}
        onPress={() => void runRequest(() => dispatch(syncOutbox()))}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
