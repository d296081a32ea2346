/** Unsaved edits of thought logs, one record a log, apart from the draft of a new one. */
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { AccountStorage } from '@/services/storage/account-storage';

import { withCurrentStorage } from './account-storage';
import { sessionEnded } from './session/slice';
import { createDraft } from './thought-draft';
import type { DraftContent, ThoughtDraft } from './thought-draft';
import type { AppThunk } from './types';

export const EDIT_DRAFT_PREFIX = 'edit-draft/';

const omitId = (drafts: ThoughtDraft[], id: string) => drafts.filter((draft) => draft.id !== id);

export const editDraftsSlice = createSlice({
  name: 'editDrafts',
  initialState: [] as ThoughtDraft[],
  reducers: {
    editDraftsRestored: (_state, action: PayloadAction<ThoughtDraft[]>) => action.payload,
    editDraftStored: (state, { payload: draft }: PayloadAction<ThoughtDraft>) => [
      draft,
      ...omitId(state, draft.id),
    ],
    editDraftRemoved: (state, { payload: id }: PayloadAction<string>) => omitId(state, id),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => []),
  selectors: { selectEditDraft: (state, id: string) => state.find((draft) => draft.id === id) },
});

const { editDraftStored, editDraftRemoved } = editDraftsSlice.actions;
export const { editDraftsRestored } = editDraftsSlice.actions;
export const { selectEditDraft } = editDraftsSlice.selectors;
export const selectEditDrafts = editDraftsSlice.selectSlice;

export async function readEditDrafts(storage: AccountStorage): Promise<ThoughtDraft[]> {
  const drafts = await Promise.all(
    storage.listNames(EDIT_DRAFT_PREFIX).map((name) => storage.readRecord<ThoughtDraft>(name)),
  );
  return drafts.filter((draft) => draft !== null);
}

export function saveEditDraft(content: DraftContent): AppThunk {
  const draft = createDraft(content);
  return withCurrentStorage(async (storage, dispatch) => {
    await storage.writeRecord(EDIT_DRAFT_PREFIX + draft.id, draft);
    dispatch(editDraftStored(draft));
  });
}

export function discardEditDraft(id: string): AppThunk {
  return withCurrentStorage(async (storage, dispatch) => {
    await storage.removeRecords([EDIT_DRAFT_PREFIX + id]);
    dispatch(editDraftRemoved(id));
  });
}
