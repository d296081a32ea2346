import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';

import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  /** A `BackButton`, a tab's `Heading` or any short content. */
  leading?: ReactNode;
  /** `HelpButton` on every screen that a client can see. */
  trailing?: ReactNode;
}

export function ScreenHeader({ leading, trailing }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** `close` is for a form that slides over the page. */
export function BackButton({ kind = 'back' }: { kind?: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <IconButton
      icon={kind === 'close' ? 'close' : 'chevron-back'}
      label={t(`common.${kind}`)}
      onPress={goBack}
      style={styles.backButton}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  leading: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  trailing: { marginLeft: 'auto', flexShrink: 1 },
  backButton: { marginLeft: -SPACING.md },
});
