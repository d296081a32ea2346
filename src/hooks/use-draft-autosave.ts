import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createCoalescingQueue } from '@/services/task-queues';
import type { DraftContent } from '@/store/thought-draft';
import type { AppThunk } from '@/store/types';

import { useAppDispatch } from './use-store';

interface DraftAutosaveOptions {
  /** Null when there is nothing to keep. */
  content: DraftContent | null;
  saveDraft: (content: DraftContent) => AppThunk;
  discardDraft: () => AppThunk;
}

/**
 * Writes `content` on every change. A delay would lose text when the process is killed, so changes
 * made during a write share the next one instead. `hasFailed` means that the latest write failed.
 */
export function useDraftAutosave({ content, saveDraft, discardDraft }: DraftAutosaveOptions): {
  hasFailed: boolean;
} {
  const dispatch = useAppDispatch();
  const [enqueueWrite] = useState(createCoalescingQueue);
  const [hasFailed, setHasFailed] = useState(false);
  const latestAction = useRef(discardDraft());

  const writeDraft = useEffectEvent(() => {
    latestAction.current = content ? saveDraft(content) : discardDraft();
    enqueueWrite(() => dispatch(latestAction.current)).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  });

  // Opening the wizard is no change, so it neither creates a draft nor moves its time.
  const serializedContent = JSON.stringify(content);
  const writtenContent = useRef(serializedContent);
  useEffect(() => {
    if (serializedContent === writtenContent.current) return;
    writtenContent.current = serializedContent;
    writeDraft();
  }, [serializedContent]);

  return { hasFailed };
}
