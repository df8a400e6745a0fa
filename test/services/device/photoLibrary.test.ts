import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { createDevicePhotoLibrary } from '@/services/device/photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  })),
}));
jest.mock('react-native', () => ({ Platform: {} }));

beforeEach(() => jest.clearAllMocks());

test.each([
  { OS: 'ios', Version: '18.0' },
  { OS: 'android', Version: 29 },
])('requests write-only access on $OS $Version', async (platform) => {
  Object.assign(Platform, platform);

  expect(await createDevicePhotoLibrary().permission.requestAccess()).toBe('denied');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('needs no permission from Android 11', async () => {
  Object.assign(Platform, { OS: 'android', Version: 30 });

  expect(await createDevicePhotoLibrary().permission.requestAccess()).toBe('granted');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('saves a file as a new asset', async () => {
  await createDevicePhotoLibrary().saveFile('file:///media/1.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///media/1.jpg');
});
