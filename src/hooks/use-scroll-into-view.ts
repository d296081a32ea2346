import { useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';

import { useBottomInset } from './use-bottom-inset';

interface ScrollIntoView {
  /** For the `Screen` that scrolls. */
  screenProps: {
    scrollRef: Ref<KeyboardAwareScrollViewRef>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** Shows a direct child of the screen: all of it if it fits, otherwise from its top. */
  scrollIntoView: (layout: LayoutRectangle) => void;
}

export function useScrollIntoView(): ScrollIntoView {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();

  function scrollIntoView({ y, height }: LayoutRectangle): void {
    const bottomAlignedOffset = y + height + SPACING.lg + bottomInset - viewportHeight;
    const offset = Math.max(0, Math.min(y, bottomAlignedOffset));
    scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  return {
    screenProps: {
      scrollRef,
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    },
    scrollIntoView,
  };
}
