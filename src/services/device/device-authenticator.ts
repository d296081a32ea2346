import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthenticator } from '@/services/adapters';

export const deviceAuthenticator: DeviceAuthenticator = {
  // isEnrolledAsync covers only biometrics, which many low-cost phones lack.
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return result.success;
  },
};
