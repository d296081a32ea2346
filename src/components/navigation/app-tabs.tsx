import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Four labels must fit side by side on the narrowest phone. */
const MAX_LABEL_SCALE = 1.3;

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export function AppTabs({ tabs }: { tabs: Tab[] }): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const theme = useTheme();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ routeName, label, icon, activeIcon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
            <Text variant="captionBold" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
