import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** In a narrower window, at font scale 1, the picture would make a long word break. */
const MIN_WIDTH_WITH_LEADING = 200;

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
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable role="button" onPress={() => onPress()}>
      <Card background={background} style={styles.card}>
        {width / fontScale >= MIN_WIDTH_WITH_LEADING && leading}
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
