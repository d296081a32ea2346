import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from './message-screen';

/** Replaces a screen that threw. It never shows the error, whose text could quote an entry. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      scene="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }}
    />
  );
}
