import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * 0.25,
    transform: [{ scale: 1 - pressProgress.get() * 0.02 }],
  }));

  function animatePress(target: number): void {
    pressProgress.set(withTiming(target, { duration: DURATION_MS.press }));
  }

  return (
    <AnimatedPressable
      style={[style, pressStyle]}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      {...props}
    />
  );
}
