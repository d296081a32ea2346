/** Records calls in place of scheduling notifications. */
import type { ReminderScheduler } from '@/services/adapters';

import { appendRecord, readState, REMINDER_TAP_EVENT, throwIfFailing, updateState } from './state';

export const reminderScheduler: ReminderScheduler = {
  async getPermissionStatus() {
    return readState().permissionStatus;
  },
  async requestPermission() {
    appendRecord('reminderCalls', 'requestPermission');
    const { permissionStatus, permissionResponse } = readState();
    if (permissionStatus === 'undetermined') updateState({ permissionStatus: permissionResponse });
    return readState().permissionStatus;
  },
  async scheduleReminder(reminder) {
    appendRecord('reminderCalls', 'scheduleReminder');
    throwIfFailing('scheduleReminder');
    updateState({ scheduledReminder: reminder });
    return 'preview-reminder';
  },
  async cancelReminder() {
    appendRecord('reminderCalls', 'cancelReminder');
    updateState({ scheduledReminder: null });
  },
  subscribeToTaps(listener) {
    const handleTap = (): void => listener();
    window.addEventListener(REMINDER_TAP_EVENT, handleTap);
    if (readState().wasLaunchedByReminder) {
      updateState({ wasLaunchedByReminder: false });
      listener();
    }
    return () => window.removeEventListener(REMINDER_TAP_EVENT, handleTap);
  },
  async openSystemSettings() {
    appendRecord('reminderCalls', 'openSystemSettings');
  },
};
