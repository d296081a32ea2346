import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ClientHeader } from '@/components/help/client-header';
import { Badge } from '@/components/ui/badge';
import { ScreenFrame, screenStyles } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useReadingProgress } from '@/hooks/use-reading-progress';
import { useRequest } from '@/hooks/use-request';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccount } from '@/store/session';
import type { ConsentText as Consent } from '@/types/api';

import { ConsentFooter } from './consent-footer';
import { ConsentIntro } from './consent-intro';
import { ConsentOptions } from './consent-options';
import { ConsentText } from './consent-text';
import { DeclineFirstConsentDialog, DeclineLaterConsentDialog } from './decline-dialog';

interface ConsentReaderProps {
  consent: Consent;
  /** Shown above the title. */
  notices: ReactNode;
  onAccept: () => Promise<void>;
}

/** One version of the consent. Mount it anew for another, so that it is read from the top. */
export function ConsentReader({ consent, notices, onAccept }: ConsentReaderProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isLaterVersion = useAppSelector(selectAccount)?.hasConsented ?? false;
  const progress = useReadingProgress();
  const { runRequest, isRunning, error } = useRequest();
  const [isDeclining, setIsDeclining] = useState(false);
  const DeclineDialog = isLaterVersion ? DeclineLaterConsentDialog : DeclineFirstConsentDialog;
  const versionLabel = t('consent.version', { version: consent.version });

  return (
    <ScreenFrame header={<ClientHeader leading={<Badge label={versionLabel} />} />}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        scrollEventThrottle={100}
        onScroll={progress.onScroll}
        onScrollEndDrag={progress.onScroll}
        onMomentumScrollEnd={progress.onScroll}
        onLayout={progress.onViewportLayout}
        contentContainerStyle={screenStyles.content}
      >
        {notices}
        <ConsentIntro isLaterVersion={isLaterVersion} />
        <View onLayout={progress.onTextLayout}>
          <ConsentText text={consent.text} />
        </View>
        {/* For assistive technology that reaches the end without scrolling it into view. */}
        <View
          accessible
          tabIndex={0}
          accessibilityActions={[{ name: 'activate' }]}
          accessibilityHint={progress.hasReachedEnd ? undefined : t('consent.endOfTextHint')}
          onAccessibilityAction={progress.markEndReached}
          onFocus={progress.markEndReached}
          style={styles.endOfText}
        >
          <Text variant="caption" color="textSecondary">
            {t('consent.endOfText')}
          </Text>
        </View>
        {isLaterVersion && <ConsentOptions />}
      </ScrollView>
      <ConsentFooter
        hasReachedEnd={progress.hasReachedEnd}
        isAccepting={isRunning}
        error={error ? getErrorMessage(error) : undefined}
        onAccept={() => void runRequest(onAccept)}
        onDecline={() => setIsDeclining(true)}
      />
      {isDeclining && <DeclineDialog onClose={() => setIsDeclining(false)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  endOfText: { alignItems: 'center' },
});
