/** Animations of opacity and transforms. They run off the JavaScript thread. */
import { useCallback, useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { DURATION_MS } from '@/constants/theme';

import { useReducedMotion } from './use-reduced-motion';

type AnimateTo = (toValue: number) => void;

/** A value and a function that moves it, at once when the user asked for reduced motion. */
export function useAnimation(
  initialValue: number,
  duration: number = DURATION_MS.transition,
): [Animated.Value, AnimateTo] {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));
  const animateTo = useCallback<AnimateTo>(
    (toValue) => {
      if (isMotionReduced) value.setValue(toValue);
      else Animated.timing(value, { toValue, duration, useNativeDriver: true }).start();
    },
    [value, duration, isMotionReduced],
  );
  return [value, animateTo];
}

/** A value that starts at `initialValue` and follows `targetValue`. */
export function useAnimatedTarget(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value, animateTo] = useAnimation(initialValue);
  useEffect(() => animateTo(targetValue), [animateTo, targetValue]);
  return value;
}
