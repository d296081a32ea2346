import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from '@/services/adapters';

// "This device only" keeps items out of backups restored to another phone. The variant that
// requires a passcode would erase the journal's key when the user removes the passcode.
const OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
