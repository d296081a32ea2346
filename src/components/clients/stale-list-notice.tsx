import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { toApiError } from '@/services/api-error';

interface StaleListNoticeProps {
  error: unknown;
  onRetry: () => void;
  isRetrying: boolean;
}

/** Heads a list whose refetch failed, above the rows that loaded earlier. */
export function StaleListNotice({ error, onRetry, isRetrying }: StaleListNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isOffline = toApiError(error).code === 'offline';
  return (
    <View style={styles.container}>
      <Notice
        tone={isOffline ? 'neutral' : 'warning'}
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={t(isOffline ? 'clients.stale.offline' : 'clients.stale.failed')}
      >
        <Button
          variant="surface"
          size="compact"
          label={t('common.retry')}
          busy={isRetrying}
          onPress={onRetry}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.lg },
});
