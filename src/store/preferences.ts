/** Settings that belong to one account on one phone. They load before the session is ready. */
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { AccountStorage } from '@/services/storage/account-storage';

import { withCurrentStorage } from './account-storage';
import { sessionEnded } from './session/slice';
import type { AppThunk } from './types';

export const PREFERENCES_RECORD_NAME = 'preferences';

export interface Preferences {
  reminder: { enabled: boolean; time: string; notificationId: string | null };
  hasOfferedReminder: boolean;
  isAppLockEnabled: boolean;
}

const DEFAULT_PREFERENCES: Preferences = {
  reminder: { enabled: false, time: '21:00', notificationId: null },
  hasOfferedReminder: false,
  isAppLockEnabled: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (_state, action: PayloadAction<Preferences>) => action.payload,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => DEFAULT_PREFERENCES),
});

export const { preferencesChanged } = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;

export async function readPreferences(storage: AccountStorage): Promise<Preferences> {
  const stored = await storage.readRecord<Preferences>(PREFERENCES_RECORD_NAME);
  // A corrupt record may have had the lock on. The lock shuts nobody out, so assume that it did.
  const isCorrupt = !stored && storage.listNames(PREFERENCES_RECORD_NAME).length > 0;
  return { ...DEFAULT_PREFERENCES, isAppLockEnabled: isCorrupt, ...stored };
}

/** Rejects, changing nothing, when the write fails. */
export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return withCurrentStorage(async (storage, dispatch, getState) => {
    const preferences = { ...selectPreferences(getState()), ...changes };
    await storage.writeRecord(PREFERENCES_RECORD_NAME, preferences);
    dispatch(preferencesChanged(preferences));
  });
}
