/** In-memory device adapters. Passing the same ones to a second store simulates a restart. */
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type {
  Adapters,
  Cipher,
  DateTimePickerProps,
  FileDownload,
  KeyValueStore,
  PermissionStatus,
  Reminder,
  SecureStore,
} from '@/services/adapters';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

type Operation = 'read' | 'write' | 'remove';

/** A map whose operations can be made to reject. */
function createFaultyMap() {
  const values = new Map<string, string>();
  let faults: { operation: Operation; keyPattern: RegExp; remainingCount: number }[] = [];

  function checkFaults(operation: Operation, keys: readonly string[]) {
    const fault = faults.find(
      (candidate) =>
        candidate.operation === operation &&
        candidate.remainingCount > 0 &&
        keys.some((key) => candidate.keyPattern.test(key)),
    );
    if (!fault) return;
    fault.remainingCount -= 1;
    throw new Error(`Injected ${operation} failure`);
  }

  const secureStore: SecureStore = {
    async getItem(key) {
      checkFaults('read', [key]);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      checkFaults('write', [key]);
      values.set(key, value);
    },
    async removeItem(key) {
      checkFaults('remove', [key]);
      values.delete(key);
    },
  };

  const keyValueStore: KeyValueStore = {
    ...secureStore,
    async getAllKeys() {
      checkFaults('read', ['']);
      return [...values.keys()];
    },
    async multiGet(keys) {
      checkFaults('read', keys);
      return keys.map((key) => [key, values.get(key) ?? null] as const);
    },
    async multiSet(entries) {
      checkFaults(
        'write',
        entries.map(([key]) => key),
      );
      entries.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      checkFaults('remove', keys);
      keys.forEach((key) => values.delete(key));
    },
  };

  return {
    ...keyValueStore,
    values,
    /** Rejects the next `count` operations on a key that matches; by default, all of them. */
    injectFailure(operation: Operation, { count = Infinity, keyPattern = /(?:)/ } = {}) {
      faults.push({ operation, keyPattern, remainingCount: count });
    },
    clearFailures() {
      faults = [];
    },
  };
}

/** The layout of expo-crypto's combined form: nonce, ciphertext, tag. */
const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  generateUuid: () => randomUUID(),
  async encryptText(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    const parts = [nonce, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decryptText(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const body = decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH));
    return Buffer.concat([body, decipher.final()]).toString('utf8');
  },
};

function createReminderScheduler() {
  const tapListeners = new Set<() => void>();
  const state = {
    permissionStatus: 'undetermined' as PermissionStatus,
    /** What the user answers at the system prompt. */
    promptAnswer: 'granted' as PermissionStatus,
    scheduledReminder: null as Reminder | null,
  };
  return {
    state,
    getPermissionStatus: jest.fn(async () => state.permissionStatus),
    requestPermission: jest.fn(async (_channelName: string) => {
      if (state.permissionStatus === 'undetermined') state.permissionStatus = state.promptAnswer;
      return state.permissionStatus;
    }),
    scheduleReminder: jest.fn(async (reminder: Reminder) => {
      state.scheduledReminder = reminder;
      return 'daily-reminder';
    }),
    cancelReminder: jest.fn(async () => {
      state.scheduledReminder = null;
    }),
    subscribeToTaps(listener: () => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    simulateTap: () => tapListeners.forEach((listener) => listener()),
    openSystemSettings: jest.fn(async () => undefined),
  };
}

export function createTestAdapters(apiBaseUrl: string) {
  const adapters = {
    apiBaseUrl,
    secureStore: createFaultyMap(),
    keyValueStore: createFaultyMap(),
    cipher: { ...nodeCipher },
    reminderScheduler: createReminderScheduler(),
    DateTimePicker: jest.fn<null, [DateTimePickerProps]>(() => null),
    exportFiles: {
      downloadFile: jest.fn(async ({ fileName }: FileDownload) => `file:///exports/${fileName}`),
      printPdf: jest.fn(async (_html: string, fileName: string) => `file:///exports/${fileName}`),
      deleteTemporaryFiles: jest.fn(async () => undefined),
    },
    shareSheet: {
      shareText: jest.fn(async (_message: string) => undefined),
      shareFile: jest.fn(async (_uri: string, _mimeType: string) => undefined),
    },
    deviceAuthenticator: {
      isAvailable: jest.fn(async () => true),
      authenticateUser: jest.fn(async (_promptMessage: string) => true),
    },
    screenPrivacy: { enableProtection: jest.fn(async () => undefined) },
  };
  return adapters satisfies Adapters;
}

export type TestAdapters = ReturnType<typeof createTestAdapters>;
