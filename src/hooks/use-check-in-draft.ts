import { isDraftRestorable } from '@/domain/check-in-form';
import { selectCheckInDraft, type CheckInDraft } from '@/store/check-in-draft';
import { selectCheckIn } from '@/store/journal';

import { useAppSelector } from './use-store';

/** The stored draft, if the form should bring it back on `today`. */
export function useCheckInDraft(today: string): CheckInDraft | null {
  return useAppSelector((state) => {
    const draft = selectCheckInDraft(state);
    return draft && isDraftRestorable(draft, selectCheckIn(state, draft.day), today) ? draft : null;
  });
}
