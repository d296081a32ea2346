/** The one unfinished thought log. */
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { createTimestamp } from '@/domain/days';
import type { ThoughtLogFields } from '@/domain/thought-log';

import { withCurrentStorage } from './account-storage';
import { selectThoughtLog } from './journal/selectors';
import { sessionEnded } from './session/slice';
import type { AppThunk } from './types';

export const THOUGHT_DRAFT_RECORD_NAME = 'thought-draft';

export interface ThoughtDraft {
  /** The id that the log will have, so that saving it twice makes one log. */
  id: string;
  step: number;
  fields: ThoughtLogFields;
  savedAt: string;
}

export const thoughtDraftSlice = createSlice({
  name: 'thoughtDraft',
  initialState: null as ThoughtDraft | null,
  reducers: {
    thoughtDraftChanged: (_state, action: PayloadAction<ThoughtDraft | null>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
});

export const { thoughtDraftChanged } = thoughtDraftSlice.actions;
export const selectThoughtDraft = thoughtDraftSlice.selectSlice;

export type DraftContent = Omit<ThoughtDraft, 'savedAt'>;

export function createDraft({ id, step, fields }: DraftContent): ThoughtDraft {
  // The store freezes what it holds, and the form goes on changing its own objects.
  const emotions = fields.emotions.map((rating) => ({ ...rating }));
  return { id, step, fields: { ...fields, emotions }, savedAt: createTimestamp() };
}

/** Does nothing for the id of a saved log, so that a late call does not restore its draft. */
export function saveThoughtDraft(content: DraftContent): AppThunk {
  const draft = createDraft(content);
  return withCurrentStorage(async (storage, dispatch, getState) => {
    if (selectThoughtLog(getState(), draft.id)) return;
    await storage.writeRecord(THOUGHT_DRAFT_RECORD_NAME, draft);
    dispatch(thoughtDraftChanged(draft));
  });
}

export function discardThoughtDraft(): AppThunk {
  return withCurrentStorage(async (storage, dispatch) => {
    await storage.removeRecords([THOUGHT_DRAFT_RECORD_NAME]);
    dispatch(thoughtDraftChanged(null));
  });
}
