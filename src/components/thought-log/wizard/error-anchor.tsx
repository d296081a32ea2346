import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ThoughtLogFields } from '@/domain/thought-log';
import type { ThoughtWizard } from '@/hooks/use-thought-wizard';

/** Scrolls the wizard until the content down to `bottom` is in view. */
export const RevealContext = createContext<(bottom: number) => void>(() => undefined);

interface ErrorAnchorProps {
  wizard: ThoughtWizard;
  name: keyof ThoughtLogFields;
  children: ReactNode;
}

/**
 * Wraps an input and its error, and brings the error into view each time it stops the user.
 * It must be a direct child of the scrolling content, which `measure` is relative to.
 */
export function ErrorAnchor({ wizard, name, children }: ErrorAnchorProps): ReactNode {
  const revealContent = use(RevealContext);
  const viewRef = useRef<View>(null);

  const revealError = useEffectEvent(() => {
    if (!wizard.getVisibleError(name)) return;
    viewRef.current?.measure((_x, y, _width, height) => revealContent(y + height));
  });
  useEffect(() => revealError(), [wizard.rejectionCount]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
