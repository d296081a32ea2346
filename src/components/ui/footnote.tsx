import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

export function Footnote({ text, icon = 'lock-closed-outline' }: FootnoteProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: 6 },
  text: { flex: 1 },
});
