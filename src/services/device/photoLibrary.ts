import type * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import type { Permission } from '../permission';
import type { PhotoLibrary } from '../photoLibrary';

const ANDROID_11_API_LEVEL = 30;
const IS_WRITE_ONLY = true;

export function createDevicePhotoLibrary(): PhotoLibrary {
  return {
    permission: createWritePermission(),
    saveFile: async (uri) => {
      const { Asset } = await importMediaLibrary();
      await Asset.create(uri);
    },
  };
}

/** A static import would crash at start-up: Expo Go on Android can lack the native module. */
function importMediaLibrary(): Promise<typeof MediaLibrary> {
  return import('expo-media-library');
}

function createWritePermission(): Permission {
  // Android 11 needs no permission, and the library's request would prompt for an unrelated one.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) {
    return { getStatus: async () => 'granted', requestAccess: async () => 'granted' };
  }
  return {
    getStatus: async () => {
      const { getPermissionsAsync } = await importMediaLibrary();
      return (await getPermissionsAsync(IS_WRITE_ONLY)).status;
    },
    requestAccess: async () => {
      const { requestPermissionsAsync } = await importMediaLibrary();
      return (await requestPermissionsAsync(IS_WRITE_ONLY)).status;
    },
  };
}
