import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from '@/services/device/secure-store';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('an item is stored for this device only', async () => {
  await secureStore.setItem('token', 'secret');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('a failed read rejects instead of reporting a missing item', async () => {
  ExpoSecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('token')).rejects.toThrow('not allowed');
});
