import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, resumeCount: 0 },
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    /** The app returned to the foreground or regained its connection. */
    appResumed(state) {
      state.resumeCount += 1;
    },
  },
  selectors: {
    /** What the system reports. Requests are attempted either way. */
    selectIsOnline: (state) => state.isOnline,
    selectResumeCount: (state) => state.resumeCount,
  },
});

export const { connectionChanged, appResumed } = connectivitySlice.actions;
export const { selectIsOnline, selectResumeCount } = connectivitySlice.selectors;
