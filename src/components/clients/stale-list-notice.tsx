import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RetryNotice } from '@/components/ui/retry-notice';
import { SPACING } from '@/constants/theme';
import { toApiError } from '@/services/api-error';

interface StaleListNoticeProps {
  error: unknown;
  onRetry: () => void;
  isRetrying: boolean;
}

/** Heads a list whose refetch failed, above the rows that loaded earlier. */
export function StaleListNotice(props: StaleListNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (!props.error) return null;
  const isOffline = toApiError(props.error).code === 'offline';
  return (
    <View style={styles.container}>
      <RetryNotice
        message={t(isOffline ? 'clients.stale.offline' : 'clients.stale.failed')}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.lg },
});
