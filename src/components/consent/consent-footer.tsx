import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useTheme } from '@/hooks/use-theme';

interface ConsentFooterProps {
  hasReachedEnd: boolean;
  isAccepting: boolean;
  error: string | undefined;
  onAccept: () => void;
  onDecline: () => void;
}

/** Both buttons have the same size, because declining must be as easy as accepting. */
export function ConsentFooter({
  hasReachedEnd,
  isAccepting,
  error,
  onAccept,
  onDecline,
}: ConsentFooterProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const hintColor = hasReachedEnd ? 'primary' : 'textSecondary';

  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom },
      ]}
    >
      {error ? (
        <Notice tone="error" message={error} />
      ) : (
        <View aria-live="polite" style={styles.hint}>
          <Icon name={hasReachedEnd ? 'checkmark' : 'arrow-down'} size={16} color={hintColor} />
          <Text variant="small" color={hintColor} style={styles.hintText}>
            {t(hasReachedEnd ? 'consent.reachedEnd' : 'consent.readToEnd')}
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('consent.decline')}
          disabled={isAccepting}
          onPress={onDecline}
          style={styles.button}
        />
        <Button
          label={t('consent.accept')}
          disabled={!hasReachedEnd}
          busy={isAccepting}
          onPress={onAccept}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.screen,
    borderTopWidth: 1,
  },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hintText: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
