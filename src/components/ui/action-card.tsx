import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ActionCardProps {
  title: string;
  description: string;
  /** An `Avatar` or an `Icon`. */
  leading: ReactNode;
  onPress: () => void;
  background?: ColorName;
}

/** A card that opens another screen. */
export function ActionCard({
  title,
  description,
  leading,
  onPress,
  background,
}: ActionCardProps): ReactNode {
  return (
    <Touchable role="button" onPress={() => onPress()}>
      <Card background={background} style={styles.card}>
        {leading}
        <View style={styles.labels}>
          <Text variant="bodyBold">{title}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
});
