import { createDevicePhotoLibrary } from '@/services/device/photoLibrary';

jest.mock('expo-media-library', () => {
  throw new Error("Cannot find native module 'ExpoMediaLibraryNext'");
});
jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 36 } }));

test('a missing native module fails saving a file instead of start-up', async () => {
  const photoLibrary = createDevicePhotoLibrary();

  await expect(photoLibrary.saveFile('file:///media/1.jpg')).rejects.toThrow('native module');
});
