import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../clipboard';

export function createDeviceClipboard(): Clipboard {
  return {
    copyText: async (text) => {
      await setStringAsync(text);
    },
  };
}
