import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useAnimatedTarget } from '@/hooks/use-animation';
import { useTheme } from '@/hooks/use-theme';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it takes the press. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const theme = useTheme();
  const translateX = useAnimatedTarget(isOn ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, { backgroundColor: isOn ? theme.primary : theme.inputBorder }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? theme.onPrimary : FIXED_COLORS.white },
          { transform: [{ translateX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
