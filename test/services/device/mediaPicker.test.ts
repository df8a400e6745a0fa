import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import { createDeviceMediaPicker } from '@/services/device/mediaPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { request: jest.fn(), check: jest.fn() },
}));

const HEIC_ASSET: ImagePickerAsset = {
  type: 'image',
  uri: 'file:///cache/ImagePicker/1.jpeg',
  width: 4032,
  height: 3024,
  fileName: 'IMG_1.heic',
  mimeType: 'image/heic',
  duration: null,
  exif: { GPSLatitude: -33.8 },
};

const picker = createDeviceMediaPicker();
const launchLibrary = jest.mocked(launchImageLibraryAsync);

function setAssets(...assets: ImagePickerAsset[]) {
  launchLibrary.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 34 });
  jest.mocked(PermissionsAndroid.check).mockResolvedValue(true);
  setAssets(HEIC_ASSET);
});

test('requests ACCESS_MEDIA_LOCATION before it launches the picker', async () => {
  jest.mocked(PermissionsAndroid.request).mockReturnValue(new Promise(() => {}));

  void picker.pickMedia(20);
  await new Promise(setImmediate);

  expect(PermissionsAndroid.request).toHaveBeenCalledWith(
    'android.permission.ACCESS_MEDIA_LOCATION',
  );
  expect(launchLibrary).not.toHaveBeenCalled();
});

test.each([
  { OS: 'ios', Version: '18.0' },
  { OS: 'android', Version: 28 },
])('requests no permission on $OS $Version', async (platform) => {
  Object.assign(Platform, platform);

  await picker.pickMedia(20);

  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

test('requests unredacted originals', async () => {
  await picker.pickMedia(20);

  expect(launchLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ legacy: true, exif: true, quality: 1 }),
  );
});

test('reports redaction when ACCESS_MEDIA_LOCATION is denied', async () => {
  jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

  expect(await picker.pickMedia(20)).toMatchObject({ isPositionRedacted: true });
});

test('returns a photo with its MIME type, name and tags', async () => {
  expect((await picker.pickMedia(20))?.items).toEqual([
    {
      uri: HEIC_ASSET.uri,
      kind: 'photo',
      mimeType: 'image/heic',
      fileName: 'IMG_1.heic',
      durationMs: null,
      exif: { GPSLatitude: -33.8 },
    },
  ]);
});

test('returns a video with its duration in milliseconds', async () => {
  setAssets({
    type: 'video',
    uri: 'file:///cache/2.mov',
    width: 1080,
    height: 1920,
    fileName: null,
    duration: 4966.7,
  });

  expect((await picker.pickMedia(20))?.items).toMatchObject([
    { kind: 'video', fileName: '2.mov', durationMs: 4966.7 },
  ]);
});

test('withholds the URI of a file of unknown type, which is the original', async () => {
  setAssets({ type: null, uri: 'content://documents/scan', width: 0, height: 0 });

  expect(await picker.pickMedia(20)).toMatchObject({ items: [], unsupportedFileNames: ['scan'] });
});

test('returns null when cancelled', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickMedia(20)).toBeNull();
});

test('rejects a maxCount of 0, which the library reads as unlimited', async () => {
  await expect(picker.pickMedia(0)).rejects.toThrow(RangeError);
});

test('returns the selection that outlived the activity', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [HEIC_ASSET] });

  expect((await picker.getPendingSelection())?.items).toMatchObject([{ fileName: 'IMG_1.heic' }]);
});
