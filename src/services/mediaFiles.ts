import type { MediaFiles } from '@/types/media';

import type { FileSystem } from './fileSystem';

/** Relative to the document directory. Originals and thumbnails are its direct children. */
export const MEDIA_DIRECTORY = 'media/';

export function resolveMediaUri(fileSystem: FileSystem, relativeUri: string): string {
  return fileSystem.documentDirectory + relativeUri;
}

/** Never rejects: the rows are already deleted, so a remaining file is merely unreferenced. */
export async function deleteMediaFiles(
  fileSystem: FileSystem,
  items: readonly MediaFiles[],
): Promise<void> {
  const relativeUris = items.flatMap((item) => [item.fileUri, item.thumbUri]);
  await Promise.allSettled(
    relativeUris.map((uri) => fileSystem.deleteFile(resolveMediaUri(fileSystem, uri))),
  );
}
