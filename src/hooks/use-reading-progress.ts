import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { SPACING } from '@/constants/theme';

/** A screen reader scrolls only until the last paragraph shows, not the padding below it. */
const END_TOLERANCE = SPACING.card + SPACING.sm;

interface Measurements {
  scrollOffset: number;
  viewportHeight: number;
  textBottom: number;
}

export interface ReadingProgress {
  hasReachedEnd: boolean;
  markEndReached: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For the text's view, which must be a direct child of the scroll view. */
  onTextLayout: (event: LayoutChangeEvent) => void;
}

/** Tells whether the end of a text has been in view, by scrolling or because all of it fits. */
export function useReadingProgress(): ReadingProgress {
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const measurements = useRef<Measurements>({
    scrollOffset: 0,
    viewportHeight: 0,
    textBottom: Infinity,
  });

  function updateMeasurements(changes: Partial<Measurements>): void {
    measurements.current = { ...measurements.current, ...changes };
    const { scrollOffset, viewportHeight, textBottom } = measurements.current;
    if (scrollOffset + viewportHeight >= textBottom - END_TOLERANCE) setHasReachedEnd(true);
  }

  return {
    hasReachedEnd,
    markEndReached: () => setHasReachedEnd(true),
    onScroll: ({ nativeEvent }) =>
      updateMeasurements({ scrollOffset: nativeEvent.contentOffset.y }),
    onViewportLayout: ({ nativeEvent }) =>
      updateMeasurements({ viewportHeight: nativeEvent.layout.height }),
    onTextLayout: ({ nativeEvent: { layout } }) => {
      // A screen that another one covers can be laid out with no height.
      if (layout.height > 0) updateMeasurements({ textBottom: layout.y + layout.height });
    },
  };
}
