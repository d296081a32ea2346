/** The passcode prompt and app-switcher protection, which a browser lacks. */
import type { DeviceAuthenticator, ScreenPrivacy } from '@/services/adapters';

import { appendRecord, readState, updateState } from './state';

export const deviceAuthenticator: DeviceAuthenticator = {
  async isAvailable() {
    return readState().hasPasscode;
  },
  async authenticateUser(promptMessage) {
    appendRecord('authenticationPrompts', promptMessage);
    const { hasPasscode, authenticationSucceeds } = readState();
    return hasPasscode && authenticationSucceeds;
  },
};

export const screenPrivacy: ScreenPrivacy = {
  async enableProtection() {
    updateState({ isScreenProtected: true });
  },
};
