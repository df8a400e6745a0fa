import type { FileSystem } from '@/services/fileSystem';
import type { DecodedImage } from '@/services/imageProcessor';
import { readText } from '@test/support/readText';

/**
 * Every file decodes as 4000 × 3000, unless its content is "corrupt". The content of a saved JPEG
 * is its size, such as "400x300".
 */
export function createFakeImageProcessor(fileSystem: FileSystem) {
  let outputCount = 0;
  const stats = { openImageCount: 0, maxOpenImageCount: 0 };

  async function decodeFile(uri: string): Promise<DecodedImage> {
    const content = await readText(fileSystem, uri);
    if (content === 'corrupt') throw new Error(`${uri} cannot be decoded.`);
    stats.openImageCount += 1;
    stats.maxOpenImageCount = Math.max(stats.maxOpenImageCount, stats.openImageCount);
    return {
      width: 4000,
      height: 3000,
      saveJpeg: async ({ width, height }) => {
        outputCount += 1;
        const outputUri = `${fileSystem.cacheDirectory}resized-${outputCount}.jpg`;
        await fileSystem.writeBytes(outputUri, Buffer.from(`${width}x${height}`));
        return outputUri;
      },
      release: () => {
        stats.openImageCount -= 1;
      },
    };
  }

  return { decodePhoto: jest.fn(decodeFile), decodeFirstFrame: jest.fn(decodeFile), stats };
}
