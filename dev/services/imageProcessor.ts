import type { DecodedImage, ImageProcessor } from '@/services/imageProcessor';

import { readBlob } from './fileSystem';
import { loadVideo } from './loadVideo';

export function createPreviewImageProcessor(): ImageProcessor {
  return {
    decodePhoto: async (uri) => decodeImage(await readBlob(uri)),
    decodeFirstFrame: async (videoUri) =>
      decodeImage(await loadVideo(URL.createObjectURL(await readBlob(videoUri)))),
  };
}

async function decodeImage(source: ImageBitmapSource): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(source);
  return {
    width: bitmap.width,
    height: bitmap.height,
    saveJpeg: async ({ width, height }, quality) => {
      const canvas = new OffscreenCanvas(width, height);
      const resizedBitmap = await createImageBitmap(bitmap, {
        resizeWidth: width,
        resizeHeight: height,
        resizeQuality: 'high',
      });
      canvas.getContext('2d')?.drawImage(resizedBitmap, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
    },
    release: () => bitmap.close(),
  };
}
