import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Toggle } from './toggle';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowContent({ label, description, icon, isDestructive }: RowContentProps): ReactNode {
  const color = isDestructive ? 'error' : 'text';
  return (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.labels}>
        <Text color={color}>{label}</Text>
        {description ? (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Replaces the chevron. `null` suits a row that acts instead of opening a screen. */
  trailing?: ReactNode;
}

export function ListRow({
  onPress,
  trailing = <Icon name="chevron-forward" size={18} color="textSecondary" />,
  ...content
}: ListRowProps): ReactNode {
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its target is larger than the toggle. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...content
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <Toggle isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
});
