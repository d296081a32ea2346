/** Everything the app needs from the device. Each entry point passes its own implementations. */
import type { ComponentType } from 'react';

/**
 * Small secrets in the Keychain or Keystore. A read that may succeed later rejects. Null means that
 * the item is gone: Android also deletes an item once its Keystore key can no longer decrypt it.
 */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted persistent storage: the part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** AES-256-GCM and secure random values. Keys and ciphertexts are base64. */
export interface Cipher {
  generateKey(): Promise<string>;
  generateUuid(): string;
  encryptText(plaintext: string, key: string): Promise<string>;
  /** Rejects when `ciphertext` is corrupt or was encrypted with another key. */
  decryptText(ciphertext: string, key: string): Promise<string>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  /** Local time of day, `HH:mm`. */
  time: string;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  getPermissionStatus(): Promise<PermissionStatus>;
  /**
   * Creates the Android channel named `channelName`, then prompts if the system still allows it.
   * Call it whenever the reminder is turned on: the channel is needed even with permission granted.
   */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Replaces any scheduled reminder and returns the notification id. */
  scheduleReminder(reminder: Reminder): Promise<string>;
  cancelReminder(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
}

/** Opens when mounted and calls exactly one of `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  onProgress: (receivedBytes: number, totalBytes: number | null) => void;
}

/** Temporary files for exports. The `download` and `print` methods return the file's URI. */
export interface ExportFiles {
  /** Rejects, leaving no file, unless the response status is 2xx. */
  downloadFile(download: FileDownload): Promise<string>;
  printPdf(html: string, fileName: string): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  /** On Android this resolves before the receiving app has read the file, so keep the file. */
  shareFile(uri: string, mimeType: 'application/json' | 'application/pdf'): Promise<void>;
}

export interface DeviceAuthenticator {
  /** Whether the phone has a passcode or biometrics to authenticate with. */
  isAvailable(): Promise<boolean>;
  /** Resolves to false when the user cancels or fails. Rejects when the phone cannot check. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. Call it each time the root component mounts. */
  enableProtection(): Promise<void>;
}

export interface Adapters {
  apiBaseUrl: string;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  cipher: Cipher;
  reminderScheduler: ReminderScheduler;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  exportFiles: ExportFiles;
  shareSheet: ShareSheet;
  deviceAuthenticator: DeviceAuthenticator;
  screenPrivacy: ScreenPrivacy;
}
