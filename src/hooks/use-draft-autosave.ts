import { useCallback, useRef, useState } from 'react';

import type { ThoughtLogFields } from '@/domain/thought-log';
import { FIRST_STEP, hasAnswers } from '@/domain/thought-log-wizard';
import { createCoalescingQueue } from '@/services/task-queues';
import { discardThoughtDraft, saveThoughtDraft } from '@/store/thought-draft';

import { useAppDispatch } from './use-store';

export interface DraftAutosave {
  saveDraft: (step: number, fields: ThoughtLogFields) => void;
  /** Whether the latest write failed, so that the text exists only on screen. */
  hasFailed: boolean;
}

/**
 * Writes the draft `id` on every change. A delay would lose text when the process is killed, so
 * changes made during a write share the next one instead.
 */
export function useDraftAutosave(id: string): DraftAutosave {
  const dispatch = useAppDispatch();
  const [enqueueWrite] = useState(createCoalescingQueue);
  const [hasFailed, setHasFailed] = useState(false);
  const latestAction = useRef(discardThoughtDraft());

  const saveDraft = useCallback(
    (step: number, fields: ThoughtLogFields) => {
      const isEmpty = step === FIRST_STEP && !hasAnswers(fields);
      latestAction.current = isEmpty
        ? discardThoughtDraft()
        : saveThoughtDraft({ id, step, fields });
      enqueueWrite(() => dispatch(latestAction.current)).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    },
    [dispatch, enqueueWrite, id],
  );

  return { saveDraft, hasFailed };
}
