import * as Location from 'expo-location';

import type { LocationFix } from '@/types/position';

import type { LocationPermission, LocationService } from '../location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default distance filter hides better fixes from a user who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Android's "improve accuracy" dialog would reject the watch.
  mayShowUserSettingsDialog: false,
};

export function createDeviceLocation(): LocationService {
  return {
    getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await Location.requestForegroundPermissionsAsync()),
    isEnabled: () => Location.hasServicesEnabledAsync(),
    watchPosition: async (onFix, onError) => {
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        (location) => onFix(convertFix(location)),
        onError,
      );
      return () => subscription.remove();
    },
  };
}

function convertPermission({
  status,
  android,
  ios,
}: Location.LocationPermissionResponse): LocationPermission {
  return { status, isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' };
}

function convertFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // An unknown accuracy is 0 on Android and negative on iOS.
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lon: coords.longitude, accuracyM, timestamp };
}
