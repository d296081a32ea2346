import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionHeading } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

interface FactGroupProps {
  title: string;
  iconColor: ColorName;
  facts: { icon: IconName; text: string }[];
}

/** A titled card of statements. It has no dividers, so that they do not look tappable. */
export function FactGroup({ title, iconColor, facts }: FactGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <SectionHeading title={title} />
      <Card>
        {facts.map(({ icon, text }) => (
          <View key={text} style={styles.row}>
            <Icon name={icon} color={iconColor} />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
