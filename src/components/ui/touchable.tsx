import { useMemo, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DURATION_MS } from '@/constants/theme';
import { useAnimation } from '@/hooks/use-animation';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const [pressProgress, animatePress] = useAnimation(0, DURATION_MS.press);
  const pressStyle = useMemo(
    () => ({
      opacity: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.75] }),
      transform: [
        { scale: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.98] }) },
      ],
    }),
    [pressProgress],
  );

  return (
    <AnimatedPressable
      style={[style, pressStyle]}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      {...props}
    />
  );
}
