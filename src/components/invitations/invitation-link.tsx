import * as Clipboard from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { playSaveHaptic } from '@/services/haptics';

const CONFIRMATION_DURATION_MS = 3000;

/** The link and its Copy button, which confirms in place because a toast would cover the link. */
export function InvitationLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const [copyStatus, setCopyStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  const isCopied = copyStatus === 'copied';
  useAnnouncement(isCopied ? t('invitations.ready.copyAnnouncement') : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setCopyStatus('idle'), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyLink(): Promise<void> {
    const hasSucceeded = await Clipboard.setStringAsync(url).catch(() => false);
    if (hasSucceeded) playSaveHaptic();
    setCopyStatus(hasSucceeded ? 'copied' : 'failed');
  }

  return (
    <>
      <Card style={styles.card}>
        <Text selectable variant="small" numberOfLines={1} style={styles.url}>
          {url}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'invitations.ready.copied' : 'invitations.ready.copy')}
          onPress={() => void copyLink()}
        />
      </Card>
      {copyStatus === 'failed' && (
        <Notice tone="error" message={t('invitations.ready.copyFailed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  url: { flex: 1 },
});
