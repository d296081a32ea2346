import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';

import { IconButton } from './icon-button';
import { Heading } from './text';

/** The longest tab name must fit on one line of the narrowest phone. */
const MAX_TAB_HEADING_SCALE = 1.5;

interface ScreenHeaderProps {
  /** A `BackButton`, a `TabHeading` or any short content. */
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

export function TabHeading({ title }: { title: string }): ReactNode {
  return (
    <Heading numberOfLines={1} maxFontSizeMultiplier={MAX_TAB_HEADING_SCALE}>
      {title}
    </Heading>
  );
}

interface BackButtonProps {
  /** `close` is for a form that slides over the page. */
  kind?: 'back' | 'close';
  /** Where to go when there is no history. The default is the home screen. */
  fallbackHref?: Href;
}

export function BackButton({ kind = 'back', fallbackHref }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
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
