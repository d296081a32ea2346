/** The behaviour of expo-notifications' native modules, as their Swift and Kotlin sources show it. */
import { Platform } from 'react-native';

export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);
export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const NEVER_ASKED = {
  status: Platform.OS === 'android' ? 'denied' : 'undetermined',
  granted: false,
  canAskAgain: true,
};

export const system = {};

export function resetSystem() {
  Object.assign(system, {
    permission: NEVER_ASKED,
    promptResponse: GRANTED,
    calls: [],
    channels: new Map(),
    scheduled: new Map(),
    deliveredCount: 0,
    lastResponse: null,
    listeners: new Set(),
  });
}

export function emitResponseEvent() {
  system.listeners.forEach((listener) => listener({}));
}

export function tapNotification() {
  system.lastResponse = {};
  emitResponseEvent();
}

export const setNotificationHandler = jest.fn();
export const getPermissionsAsync = async () => system.permission;
export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;
export const cancelScheduledNotificationAsync = async (id) => system.scheduled.delete(id);
export const getLastNotificationResponse = () => system.lastResponse;

export async function requestPermissionsAsync() {
  system.calls.push('permission');
  if (system.permission.canAskAgain) system.permission = system.promptResponse;
  return system.permission;
}

export async function setNotificationChannelAsync(id, channel) {
  system.calls.push('channel');
  system.channels.set(id, channel);
}

export async function scheduleNotificationAsync(request) {
  system.calls.push('schedule');
  const identifier = request.identifier ?? `generated-${system.calls.length}`;
  system.scheduled.set(identifier, request);
  return identifier;
}

export async function dismissAllNotificationsAsync() {
  system.deliveredCount = 0;
}

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
