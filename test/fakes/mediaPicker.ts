import type { FileSystem } from '@/services/fileSystem';
import type { MediaSelection, PickedMedia } from '@/services/mediaPicker';

import { createFakePermission } from './permission';

export type FakeMediaFile = Partial<PickedMedia> & { content?: string };

export function createFakeMediaPicker(fileSystem: FileSystem) {
  let fileCount = 0;

  async function writeItem({ content, ...overrides }: FakeMediaFile): Promise<PickedMedia> {
    fileCount += 1;
    const item: PickedMedia = {
      uri: `${fileSystem.cacheDirectory}picked-${fileCount}`,
      kind: 'photo',
      mimeType: null,
      fileName: `IMG_${fileCount}.jpg`,
      durationMs: null,
      exif: null,
      ...overrides,
    };
    await fileSystem.writeBytes(item.uri, Buffer.from(content ?? item.fileName));
    return item;
  }

  /** Copies `files` into the cache directory, as the system picker does. */
  async function createSelection(files: FakeMediaFile[]): Promise<MediaSelection> {
    const items = await Promise.all(files.map(writeItem));
    return { items, unsupportedFileNames: [], isPositionRedacted: false };
  }

  const pickMedia = jest.fn(async (_maxCount: number): Promise<MediaSelection | null> => null);
  return {
    permission: createFakePermission(),
    pickMedia,
    getPendingSelection: jest.fn(async (): Promise<MediaSelection | null> => null),
    createSelection,
    /** Sets the result of the next `pickMedia` call. Without one, the user cancels. */
    setNextSelection: (files: FakeMediaFile[]) => {
      pickMedia.mockImplementationOnce(() => createSelection(files));
    },
  };
}
