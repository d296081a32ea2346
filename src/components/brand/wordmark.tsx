import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

import { Logo } from './logo';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Logo size={30} />
      <Text variant="heading" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
