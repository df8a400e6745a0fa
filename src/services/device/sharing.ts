import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createDeviceSharing(): Sharing {
  return {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    shareText: async (text) => {
      await Share.share({ message: text });
    },
  };
}
