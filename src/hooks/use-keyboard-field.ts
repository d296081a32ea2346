import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { SIZES } from '@/constants/theme';

/** Room for a field's label or counter, and the margins around the field. */
const FIELD_DECORATION_HEIGHT = 64;

interface ScrollViewport {
  /** It shrinks when the keyboard opens. Null before the first layout. */
  height: number | null;
  revealView: (view: View) => void;
}

export const ScrollViewportContext = createContext<ScrollViewport | null>(null);

interface KeyboardField {
  fieldRef: RefObject<View | null>;
  onLayout: () => void;
  /** An input no taller than this scrolls its own text, so the system keeps the caret in view. */
  maxInputHeight: number | undefined;
}

/** Keeps a focused field inside what the keyboard leaves of its `Screen`, also as it grows. */
export function useKeyboardField(isFocused: boolean): KeyboardField {
  const viewport = use(ScrollViewportContext);
  const fieldRef = useRef<View>(null);

  function revealField(): void {
    if (isFocused && fieldRef.current) viewport?.revealView(fieldRef.current);
  }

  useEffect(revealField, [isFocused, viewport]);

  return {
    fieldRef,
    onLayout: revealField,
    maxInputHeight: viewport?.height
      ? Math.max(viewport.height - FIELD_DECORATION_HEIGHT, SIZES.touchTarget)
      : undefined,
  };
}
