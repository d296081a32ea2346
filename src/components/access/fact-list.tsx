import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

/** What a user should know before agreeing to share, one line each. */
export function FactList({ facts }: { facts: { icon: IconName; text: string }[] }): ReactNode {
  return (
    <Card background="primaryContainer">
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} color="primary" />
          <Text variant="small" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
