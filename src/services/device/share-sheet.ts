import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/services/adapters';

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  // iOS takes the type from the file's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
