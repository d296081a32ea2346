import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthenticator } from '@/services/device/device-authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with security level %s, availability is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await deviceAuthenticator.isAvailable()).toBe(expected);
});

test('the passcode authenticates when biometrics fail', async () => {
  authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) => ({
    success: !disableDeviceFallback,
  }));

  expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(true);
});

test('a cancelled prompt does not authenticate', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceAuthenticator.authenticateUser('Unlock')).toBe(false);
});

test.each(['lockout', 'not_available', 'unknown'])('the error %s rejects', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  await expect(deviceAuthenticator.authenticateUser('Unlock')).rejects.toThrow(error);
});
