/** The daily reminder. The stored preference is the truth, and the scheduler follows it. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { withCurrentStorage } from './account-storage';
import { selectPreferences, updatePreferences, type Preferences } from './preferences';
import { sessionEnded } from './session/slice';
import type { AppThunk, RootState } from './types';

type ReminderSetting = Preferences['reminder'];

/** The notification's wording, in the app's current language. */
export interface ReminderText {
  channelName: string;
  title: string;
  body: string;
}

/** `denied`: turning it on was refused. `paused`: it is on, but permission was withdrawn. */
export type ReminderStatus = 'off' | 'on' | 'denied' | 'paused';

const initialState = { isPermissionMissing: false, isOfferVisible: false };

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<{ isGranted: boolean }>) {
      state.isPermissionMissing = !payload.isGranted;
    },
    offerShown(state) {
      state.isOfferVisible = true;
    },
    /** The user turned the reminder on or off, or declined the offer. */
    reminderDecided: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectIsOfferVisible: (state) => state.isOfferVisible },
});

const { permissionChecked, offerShown } = reminderSlice.actions;
export const { reminderDecided } = reminderSlice.actions;
export const { selectIsOfferVisible } = reminderSlice.selectors;

export function selectReminderSetting(state: RootState): ReminderSetting {
  return selectPreferences(state).reminder;
}

export function selectReminderStatus(state: RootState): ReminderStatus {
  const { enabled } = selectReminderSetting(state);
  if (state.reminder.isPermissionMissing) return enabled ? 'paused' : 'denied';
  return enabled ? 'on' : 'off';
}

/** Resolves to the notification id. The storage lock keeps it from scheduling after a sign-out. */
function applySetting({ title, body }: ReminderText): AppThunk<Promise<string | null>> {
  return (dispatch, getState, { reminderScheduler }) =>
    dispatch(
      withCurrentStorage(async () => {
        const { enabled, time } = selectReminderSetting(getState());
        if (enabled) return reminderScheduler.scheduleReminder({ time, title, body });
        await reminderScheduler.cancelReminder();
        return null;
      }),
    );
}

/** Rejects, with the previous setting in place, when storage or the scheduler fails. */
function changeSetting(changes: Partial<ReminderSetting>, text: ReminderText): AppThunk {
  return async (dispatch, getState) => {
    const previousSetting = selectReminderSetting(getState());
    const setting = { ...previousSetting, ...changes };
    await dispatch(updatePreferences({ reminder: setting }));
    const notificationId = await dispatch(applySetting(text)).catch(async (error: unknown) => {
      await dispatch(updatePreferences({ reminder: previousSetting }));
      throw error;
    });
    if (notificationId === setting.notificationId) return;
    await dispatch(updatePreferences({ reminder: { ...setting, notificationId } }));
  };
}

/** Asks for permission, and resolves to whether the reminder is now on. */
export function enableReminder(time: string, text: ReminderText): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { reminderScheduler }) => {
    const isGranted = (await reminderScheduler.requestPermission(text.channelName)) === 'granted';
    dispatch(permissionChecked({ isGranted }));
    await dispatch(changeSetting(isGranted ? { enabled: true, time } : { time }, text));
    if (isGranted) dispatch(reminderDecided());
    return isGranted;
  };
}

export function disableReminder(text: ReminderText): AppThunk {
  return async (dispatch) => {
    await dispatch(changeSetting({ enabled: false }, text));
    dispatch(reminderDecided());
  };
}

export function changeReminderTime(time: string, text: ReminderText): AppThunk {
  return changeSetting({ time }, text);
}

/**
 * Notices a permission that changed in the system settings, and schedules the reminder again in
 * the current language and time zone. It never prompts.
 */
export function refreshReminder(text: ReminderText): AppThunk {
  return async (dispatch, getState, { reminderScheduler }) => {
    if (selectReminderStatus(getState()) === 'off') return;
    const isGranted = (await reminderScheduler.getPermissionStatus()) === 'granted';
    dispatch(permissionChecked({ isGranted }));
    if (selectReminderStatus(getState()) === 'on') await dispatch(applySetting(text));
  };
}

/** Shows the offer after the first check-in on this phone, and never again. */
export function offerReminderOnce(): AppThunk {
  return async (dispatch, getState) => {
    const { hasOfferedReminder, reminder } = selectPreferences(getState());
    if (hasOfferedReminder) return;
    await dispatch(updatePreferences({ hasOfferedReminder: true }));
    if (!reminder.enabled) dispatch(offerShown());
  };
}
