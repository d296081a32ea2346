/** Both stores on localStorage, with simulated failures. Nothing here is secure. */
import type { KeyValueStore, SecureStore } from '@/services/adapters';

import { KEY_VALUE_PREFIX, readState, throwIfFailing, updateState } from './state';

export const secureStore: SecureStore = {
  async getItem(key) {
    throwIfFailing('secureStore.read');
    return readState().secureItems[key] ?? null;
  },
  async setItem(key, value) {
    throwIfFailing('secureStore.write');
    updateState({ secureItems: { ...readState().secureItems, [key]: value } });
  },
  async removeItem(key) {
    const items = Object.entries(readState().secureItems);
    updateState({ secureItems: Object.fromEntries(items.filter(([itemKey]) => itemKey !== key)) });
  },
};

function readValue(key: string): string | null {
  throwIfFailing('keyValueStore.read');
  return localStorage.getItem(KEY_VALUE_PREFIX + key);
}

function writeValue(key: string, value: string): void {
  throwIfFailing('keyValueStore.write');
  localStorage.setItem(KEY_VALUE_PREFIX + key, value);
}

function removeValue(key: string): void {
  localStorage.removeItem(KEY_VALUE_PREFIX + key);
}

export const keyValueStore: KeyValueStore = {
  getItem: async (key) => readValue(key),
  setItem: async (key, value) => writeValue(key, value),
  removeItem: async (key) => removeValue(key),
  multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
  multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
  multiRemove: async (keys) => keys.forEach(removeValue),
  async getAllKeys() {
    throwIfFailing('keyValueStore.read');
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_VALUE_PREFIX))
      .map((key) => key.slice(KEY_VALUE_PREFIX.length));
  },
};
