import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { Size } from '@/types/size';

import type { DecodedImage, ImageProcessor } from '../imageProcessor';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;

type NativeImage = ImageRef | VideoThumbnail;

/** Both libraries apply the file's orientation while they decode it. */
export function createDeviceImageProcessor(): ImageProcessor {
  return {
    decodePhoto: async (uri) => wrapImage(await renderImage(uri)),
    decodeFirstFrame: async (videoUri) => {
      const player = createVideoPlayer(videoUri);
      try {
        // iOS generates no thumbnail until the video has loaded.
        await waitUntilReady(player);
        const [frame] = await player.generateThumbnailsAsync([0]);
        if (!frame) throw new Error(`generateThumbnailsAsync returned no frame for ${videoUri}.`);
        return wrapImage(frame);
      } finally {
        player.release();
      }
    },
  };
}

function wrapImage(image: NativeImage): DecodedImage {
  return {
    width: image.width,
    height: image.height,
    saveJpeg: async (size, quality) => {
      const resizedImage = await renderImage(image, size);
      try {
        return (await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        resizedImage.release();
      }
    },
    release: () => image.release(),
  };
}

async function renderImage(source: string | NativeImage, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('statusChange', ({ status }) => checkStatus(status));
    const timeout = setTimeout(() => checkStatus('timeout'), VIDEO_LOAD_TIMEOUT_MS);

    function checkStatus(status: VideoPlayer['status'] | 'timeout'): void {
      if (status === 'idle' || status === 'loading') return;
      subscription.remove();
      clearTimeout(timeout);
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`Loading the video ended with status "${status}".`));
    }

    checkStatus(player.status);
  });
}
