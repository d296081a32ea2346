import { useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useBottomInset } from './use-bottom-inset';
import { useReducedMotion } from './use-reduced-motion';

export interface ScrollIntoView {
  /** For the `Screen` that scrolls. */
  screenProps: {
    scrollRef: RefObject<ScrollView | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** For a `FlatList` that scrolls instead, with the content in its header. */
  listProps: {
    ref: (list: FlatList | null) => void;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** Shows a direct child of the screen: all of it if it fits, otherwise from its top. */
  scrollIntoView: (layout: LayoutRectangle) => void;
}

export function useScrollIntoView(): ScrollIntoView {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();

  function scrollIntoView({ y, height }: LayoutRectangle): void {
    const bottomAlignedOffset = y + height + SPACING.lg + bottomInset - viewportHeight;
    const offset = Math.max(0, Math.min(y, bottomAlignedOffset));
    scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  function setListRef(list: FlatList | null): void {
    scrollRef.current = list && (list.getNativeScrollRef() as ScrollView | null);
  }

  const onLayout = (event: LayoutChangeEvent): void =>
    setViewportHeight(event.nativeEvent.layout.height);

  return {
    screenProps: { scrollRef, onLayout },
    listProps: { ref: setListRef, onLayout },
    scrollIntoView,
  };
}
