import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { MediaPicker, MediaSelection, PickedMedia } from '../mediaPicker';

const MEDIA_LOCATION_PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';
const ANDROID_10_API_LEVEL = 29;

export function createDeviceMediaPicker(): MediaPicker {
  return {
    permission: {
      getStatus: async () => (await getMediaLibraryPermissionsAsync()).status,
    },
    pickMedia: async (maxCount) => {
      // The library reads a `selectionLimit` of 0 as unlimited.
      if (maxCount < 1) throw new RangeError(`maxCount is ${maxCount}; the minimum is 1.`);
      if (needsMediaLocationPermission())
        await PermissionsAndroid.request(MEDIA_LOCATION_PERMISSION);
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        // Android's legacy picker shows no limit and drops the surplus. One extra item reveals that.
        selectionLimit: Platform.OS === 'android' ? maxCount + 1 : maxCount,
        // Android's default picker always redacts positions.
        legacy: true,
        exif: true,
        // Any lower quality re-encodes the original.
        quality: 1,
        shouldDownloadFromNetwork: true,
      });
      return readSelection(result);
    },
    getPendingSelection: async () => {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
      return result && readSelection(result);
    },
  };
}

function needsMediaLocationPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_10_API_LEVEL;
}

async function readSelection(result: ImagePickerResult): Promise<MediaSelection | null> {
  if (result.canceled) return null;
  // For a file of unknown type, Android returns `type: null` and the URI of the user's original.
  return {
    items: result.assets.filter((asset) => asset.type).map(readAsset),
    unsupportedFileNames: result.assets.filter((asset) => !asset.type).map(getFileName),
    isPositionRedacted:
      needsMediaLocationPermission() &&
      !(await PermissionsAndroid.check(MEDIA_LOCATION_PERMISSION)),
  };
}

function readAsset(asset: ImagePickerAsset): PickedMedia {
  const isVideo = asset.type === 'video';
  return {
    uri: asset.uri,
    kind: isVideo ? 'video' : 'photo',
    mimeType: asset.mimeType ?? null,
    fileName: getFileName(asset),
    durationMs: isVideo ? (asset.duration ?? null) : null,
    exif: asset.exif ?? null,
  };
}

function getFileName({ fileName, uri }: ImagePickerAsset): string {
  return fileName ?? uri.slice(uri.lastIndexOf('/') + 1);
}
