import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { createDeviceImageProcessor } from '@/services/device/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const processor = createDeviceImageProcessor();
const unreleasedObjects = new Set<object>();

function createSharedObject<Members extends object>(members: Members) {
  unreleasedObjects.add(members);
  return Object.assign(members, { release: () => unreleasedObjects.delete(members) });
}

function createManipulatorContext() {
  const size = { width: 3024, height: 4032 };
  const saveAsync = async () => ({
    uri: `file:///cache/${size.width}x${size.height}.jpg`,
    ...size,
  });
  return createSharedObject({
    resize: (targetSize: typeof size) => Object.assign(size, targetSize),
    renderAsync: async () => createSharedObject({ ...size, saveAsync }),
  });
}

/** Like the iOS player, it generates no thumbnail until it is ready. Returns a status setter. */
function installPlayer() {
  let listener = (_event: { status: string }) => {};
  const player = createSharedObject({
    status: 'loading',
    addListener: (_eventName: string, callback: typeof listener) => {
      listener = callback;
      return { remove: jest.fn() };
    },
    generateThumbnailsAsync: async (): Promise<object[]> =>
      player.status === 'readyToPlay' ? [createSharedObject({ width: 1080, height: 1920 })] : [],
  });
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  return (status: string) => listener(Object.assign(player, { status }));
}

beforeEach(() => {
  jest.useFakeTimers();
  unreleasedObjects.clear();
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createManipulatorContext);
});

test('saves a resized copy of a photo', async () => {
  const image = await processor.decodePhoto('file:///1.heic');

  expect(await image.saveJpeg({ width: 300, height: 400 }, 0.8)).toBe('file:///cache/300x400.jpg');
});

test('releases every native object of a photo', async () => {
  const image = await processor.decodePhoto('file:///1.heic');
  await image.saveJpeg({ width: 300, height: 400 }, 0.8);

  image.release();

  expect(unreleasedObjects.size).toBe(0);
});

test('waits until a video has loaded before it reads the first frame', async () => {
  const setStatus = installPlayer();

  const frame = processor.decodeFirstFrame('file:///1.mov');
  await jest.advanceTimersByTimeAsync(500);
  setStatus('readyToPlay');

  expect(await frame).toMatchObject({ width: 1080, height: 1920 });
});

test('releases the player of a video that fails to load', async () => {
  const setStatus = installPlayer();

  const frame = processor.decodeFirstFrame('file:///1.mov');
  setStatus('error');

  await expect(frame).rejects.toThrow('"error"');
  expect(unreleasedObjects.size).toBe(0);
});

test('times out when a video never loads', async () => {
  installPlayer();

  const frame = processor.decodeFirstFrame('file:///1.mov');
  jest.advanceTimersByTime(10_000);

  await expect(frame).rejects.toThrow('"timeout"');
});
