import { useMemo, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';

import { useAnimation } from '@/hooks/use-animation';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 48;
/** The content follows the finger only in part, since no neighbour is drawn beside it. */
const DRAG_RATIO = 0.3;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left and -1 for one to the right. */
  onSwipe: (step: number) => void;
  canSwipeLeft: boolean;
  children: ReactNode;
}

/** Pages on a horizontal swipe, and leaves taps and vertical scrolling to the views around it. */
export function SwipeArea({ onSwipe, canSwipeLeft, children }: SwipeAreaProps): ReactNode {
  const [translateX, animateTo] = useAnimation(0);

  const { panHandlers } = useMemo(() => {
    const resetOffset = (): void => animateTo(0);
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > ACTIVATION_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx * DRAG_RATIO),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease(_event, { dx }) {
        if (dx >= SWIPE_DISTANCE || (dx <= -SWIPE_DISTANCE && canSwipeLeft)) {
          onSwipe(-Math.sign(dx));
          // The new page enters from the opposite side.
          translateX.setValue(-dx * DRAG_RATIO);
        }
        resetOffset();
      },
    });
  }, [translateX, animateTo, onSwipe, canSwipeLeft]);

  return (
    <Animated.View style={[styles.area, { transform: [{ translateX }] }]} {...panHandlers}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { userSelect: 'none' },
});
