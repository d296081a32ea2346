/**
 * The simulated device's settings and records. They are read from localStorage on every access,
 * so a test can preset, change and inspect them, and they survive a reload.
 */
import type { PermissionStatus, Reminder } from '../../src/services/adapters';

export const STATE_KEY = 'stand-ins';
/** Prefix of the localStorage keys that hold the app's key-value store. */
export const KEY_VALUE_PREFIX = 'app:';
/** Dispatch on `window` to tap the reminder while the app runs. */
export const REMINDER_TAP_EVENT = 'reminder-tap';

export type FailureSource =
  | 'secureStore.read'
  | 'secureStore.write'
  | 'keyValueStore.read'
  | 'keyValueStore.write'
  | 'scheduleReminder'
  | 'printPdf'
  | 'shareFile';

export interface StandInState {
  apiBaseUrl: string | null;
  /** Operations that reject for as long as they are listed. */
  failures: FailureSource[];
  secureItems: Record<string, string>;
  permissionStatus: PermissionStatus;
  /** The user's answer to the system prompt, which shows only while `undetermined`. */
  permissionResponse: PermissionStatus;
  scheduledReminder: Reminder | null;
  reminderCalls: string[];
  wasLaunchedByReminder: boolean;
  temporaryFileNames: string[];
  printedHtml: string | null;
  sharedMessages: string[];
  sharedFileNames: string[];
  hasPasscode: boolean;
  authenticationSucceeds: boolean;
  authenticationPrompts: string[];
  isScreenProtected: boolean;
}

export const DEFAULT_STATE: StandInState = {
  apiBaseUrl: null,
  failures: [],
  secureItems: {},
  permissionStatus: 'undetermined',
  permissionResponse: 'granted',
  scheduledReminder: null,
  reminderCalls: [],
  wasLaunchedByReminder: false,
  temporaryFileNames: [],
  printedHtml: null,
  sharedMessages: [],
  sharedFileNames: [],
  hasPasscode: true,
  authenticationSucceeds: true,
  authenticationPrompts: [],
  isScreenProtected: false,
};

export function readState(): StandInState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}') };
}

export function updateState(changes: Partial<StandInState>): void {
  localStorage.setItem(STATE_KEY, JSON.stringify({ ...readState(), ...changes }));
}

type RecordName =
  | 'reminderCalls'
  | 'temporaryFileNames'
  | 'sharedMessages'
  | 'sharedFileNames'
  | 'authenticationPrompts';

export function appendRecord(name: RecordName, value: string): void {
  updateState({ [name]: [...readState()[name], value] });
}

export function throwIfFailing(source: FailureSource): void {
  if (readState().failures.includes(source)) throw new Error(`Simulated failure of ${source}`);
}
