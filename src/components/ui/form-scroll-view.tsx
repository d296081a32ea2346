import { useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { ScrollViewportContext } from '@/hooks/use-keyboard-field';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const SCROLL_EVENT_INTERVAL_MS = 16;

export interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view that its text fields can ask to bring them into view. */
export function FormScrollView({
  scrollRef: providedScrollRef,
  contentContainerStyle,
  onLayout,
  onScroll,
  children,
  ...props
}: FormScrollViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = providedScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [height, setHeight] = useState<number | null>(null);

  const viewport = useMemo(() => {
    function revealView(view: View): void {
      if (!contentRef.current || !height) return;
      view.measureLayout(contentRef.current, (_x, top, _width, viewHeight) => {
        // The nearest offset that shows the whole view, or its top if it does not fit.
        const minOffset = top + viewHeight + SPACING.sm - height;
        const y = Math.min(Math.max(scrollOffset.current, minOffset), top - SPACING.sm);
        if (y !== scrollOffset.current)
          scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    }
    return { height, revealView };
  }, [height, isMotionReduced, scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.container}
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...props}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <ScrollViewportContext value={viewport}>{children}</ScrollViewportContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
