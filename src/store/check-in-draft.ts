/** The check-in form's unsaved fields, kept through an expired session or a killed process. */
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { CheckInFields } from '@/domain/check-in';

import { withCurrentStorage } from './account-storage';
import { sessionEnded } from './session/slice';
import type { AppThunk } from './types';

export const CHECK_IN_DRAFT_RECORD_NAME = 'check-in-draft';

export interface CheckInDraft {
  day: string;
  fields: CheckInFields;
}

export const checkInDraftSlice = createSlice({
  name: 'checkInDraft',
  initialState: null as CheckInDraft | null,
  reducers: {
    checkInDraftChanged: (_state, action: PayloadAction<CheckInDraft | null>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
});

export const { checkInDraftChanged } = checkInDraftSlice.actions;
export const selectCheckInDraft = checkInDraftSlice.selectSlice;

export function saveCheckInDraft({ day, fields }: CheckInDraft): AppThunk {
  const draft = { day, fields: { ...fields } };
  return withCurrentStorage(async (storage, dispatch) => {
    await storage.writeRecord(CHECK_IN_DRAFT_RECORD_NAME, draft);
    dispatch(checkInDraftChanged(draft));
  });
}

export function discardCheckInDraft(): AppThunk {
  return withCurrentStorage(async (storage, dispatch) => {
    await storage.removeRecords([CHECK_IN_DRAFT_RECORD_NAME]);
    dispatch(checkInDraftChanged(null));
  });
}
