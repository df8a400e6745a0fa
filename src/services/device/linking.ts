import { openSettings, openURL } from 'expo-linking';

import type { Linking } from '../linking';

export function createDeviceLinking(): Linking {
  return {
    // `canOpenURL` is not asked first: it fails for schemes that the app has not declared.
    openUrl: async (url) => {
      await openURL(url);
    },
    openSettings,
  };
}
