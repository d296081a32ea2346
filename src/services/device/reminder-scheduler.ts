/** The daily reminder, as a repeating local notification. No push service is involved. */
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionStatus, ReminderScheduler } from '@/services/adapters';

// Both platforms replace a scheduled notification that has the same identifier, so there is never
// a second reminder, nor a moment without one.
const NOTIFICATION_ID = 'daily-check-in';
const CHANNEL_ID = 'daily-reminder';

// Without a handler, a reminder that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android users can turn off the channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolveStatus(
  permission: Notifications.NotificationPermissionsStatus,
): Promise<PermissionStatus> {
  if (permission.status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 reports "denied" before its first prompt.
  return !permission.granted && permission.canAskAgain ? 'undetermined' : 'denied';
}

export const reminderScheduler: ReminderScheduler = {
  async getPermissionStatus() {
    return resolveStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission(channelName) {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
        showBadge: false,
      });
    }
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return (await resolveStatus(permission)) === 'granted' ? 'granted' : 'denied';
  },

  scheduleReminder({ time, title, body }) {
    return Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
    // A delivered reminder would otherwise stay in the tray after sign-out.
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    // The native module stores each tap before it emits the event, and the launch tap can arrive
    // by either route or both. Consuming the stored tap reports it exactly once.
    const consumeTap = (): void => {
      if (!Notifications.getLastNotificationResponse()) return;
      Notifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeTap);
    consumeTap();
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
