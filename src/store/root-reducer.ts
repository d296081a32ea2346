import { combineSlices } from '@reduxjs/toolkit';

import { baseApi } from './api/base-api';
import { clientJournalApi } from './api/client-journal';
import { checkInDraftSlice } from './check-in-draft';
import { connectivitySlice } from './connectivity';
import { editDraftsSlice } from './edit-drafts';
import { journalSlice } from './journal/slice';
import { outboxSlice } from './outbox/slice';
import { preferencesSlice } from './preferences';
import { reminderSlice } from './reminder';
import { sessionSlice } from './session/slice';
import { thoughtDraftSlice } from './thought-draft';

export const rootReducer = combineSlices(
  connectivitySlice,
  sessionSlice,
  preferencesSlice,
  reminderSlice,
  outboxSlice,
  journalSlice,
  checkInDraftSlice,
  thoughtDraftSlice,
  editDraftsSlice,
  baseApi,
  clientJournalApi,
);
