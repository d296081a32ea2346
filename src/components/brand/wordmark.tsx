import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

import { Logo } from './logo';

// The header must fit the wordmark and the help button in one row.
const MIN_WIDTH_FOR_NAME = 350;
const MIN_WIDTH_FOR_FULL_SIZE = 375;

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = width < MIN_WIDTH_FOR_FULL_SIZE;
  return (
    <View style={styles.row}>
      <Logo size={30} />
      {width >= MIN_WIDTH_FOR_NAME && (
        <Text variant="heading" allowFontScaling={false} style={isCompact && styles.compactName}>
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  compactName: { fontSize: 17 },
});
