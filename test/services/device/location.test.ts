import * as Location from 'expo-location';

import { createDeviceLocation } from '@/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test.each([
  [{ android: { accuracy: 'coarse' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, false],
])('the permission %j is approximate: %s', async (details, isApproximate) => {
  const response = { status: 'granted', ...details } as Location.LocationPermissionResponse;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
  expect(await createDeviceLocation().getPermission()).toEqual({
    status: 'granted',
    isApproximate,
  });
});

test.each([
  [6.5, 6.5],
  [0, null],
  [-1, null],
  [null, null],
])('the native accuracy %s becomes %s', async (accuracy, accuracyM) => {
  jest.mocked(Location.watchPositionAsync).mockImplementation(async (_options, onLocation) => {
    onLocation({
      coords: { latitude: 46.9, longitude: 7.4, accuracy },
      timestamp: 1000,
    } as Location.LocationObject);
    return { remove: jest.fn() };
  });
  const onFix = jest.fn();
  await createDeviceLocation().watchPosition(onFix, jest.fn());
  expect(onFix).toHaveBeenCalledWith({ lat: 46.9, lon: 7.4, accuracyM, timestamp: 1000 });
});
