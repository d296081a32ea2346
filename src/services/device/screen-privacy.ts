import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '@/services/adapters';

const MAXIMUM_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  async enableProtection() {
    if (Platform.OS === 'ios') {
      // This blurs only the root view. AppSwitcherCover hides modals.
      await enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY);
    } else {
      // Sets FLAG_SECURE, which modals copy when they open. A recreated activity needs the flag
      // again, and the library ignores a key that it has already seen.
      await preventScreenCaptureAsync(randomUUID());
    }
  },
};
