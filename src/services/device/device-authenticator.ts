import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceAuthenticator } from '@/services/adapters';

/** The prompt showed and ended without a match. After any other error it may never have shown. */
const DISMISSAL_ERRORS: LocalAuthenticationError[] = [
  'app_cancel',
  'authentication_failed',
  'system_cancel',
  'timeout',
  'user_cancel',
  'user_fallback',
];

export const deviceAuthenticator: DeviceAuthenticator = {
  // isEnrolledAsync covers only biometrics, which many low-cost phones lack.
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success || DISMISSAL_ERRORS.includes(result.error)) return result.success;
    throw new Error(`authenticateAsync failed with error "${result.error}"`);
  },
};
