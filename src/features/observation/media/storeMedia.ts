import { createId } from '@/core/createId';
import { parseExif } from '@/core/media/parseExif';
import { getFileExtension, type SourceFile } from '@/core/media/sourceFile';
import { getThumbnailSize } from '@/core/media/thumbnailSize';
import { deleteMediaFiles, MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import type { PickedMedia } from '@/services/mediaPicker';
import type { Services } from '@/services/services';
import type { MediaInput } from '@/types/media';
import type { Position } from '@/types/position';

const THUMBNAIL_QUALITY = 0.8;

export type MediaServices = Pick<Services, 'fileSystem' | 'imageProcessor'>;

/** Stores a camera shot. It is the only copy, so it is kept even when its thumbnail fails. */
export async function storeShot(
  services: MediaServices,
  source: SourceFile,
  position: Position | null,
): Promise<MediaInput> {
  const item = await moveOriginal(services, source, position);
  try {
    await writeThumbnail(services, item);
    return item;
  } catch {
    return { ...item, thumbUri: item.fileUri };
  }
}

/** Stores a file from the library. Rejects, and leaves no file, when it cannot be decoded. */
export async function storePickedMedia(
  services: MediaServices,
  source: PickedMedia,
): Promise<MediaInput> {
  const item = await moveOriginal(services, source, parseExif(source.exif).position);
  try {
    await writeThumbnail(services, item);
    return item;
  } catch (error) {
    await deleteMediaFiles(services.fileSystem, [item]);
    throw error;
  }
}

/** The system may empty the cache directory at any time. A move also needs no free space. */
async function moveOriginal(
  { fileSystem }: MediaServices,
  source: SourceFile,
  position: Position | null,
): Promise<MediaInput> {
  const id = createId();
  const fileUri = `${MEDIA_DIRECTORY}${id}.${getFileExtension(source)}`;
  await fileSystem.createDirectory(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
  await fileSystem.moveFile(source.uri, resolveMediaUri(fileSystem, fileUri));
  return {
    id,
    kind: source.kind,
    fileUri,
    thumbUri: `${MEDIA_DIRECTORY}${id}.thumb.jpg`,
    exifLat: position?.lat ?? null,
    exifLon: position?.lon ?? null,
    savedToLibrary: false,
  };
}

async function writeThumbnail(
  { fileSystem, imageProcessor }: MediaServices,
  item: MediaInput,
): Promise<void> {
  const decodeFile =
    item.kind === 'photo' ? imageProcessor.decodePhoto : imageProcessor.decodeFirstFrame;
  const image = await decodeFile(resolveMediaUri(fileSystem, item.fileUri));
  try {
    const cacheUri = await image.saveJpeg(getThumbnailSize(image), THUMBNAIL_QUALITY);
    await fileSystem.moveFile(cacheUri, resolveMediaUri(fileSystem, item.thumbUri));
  } finally {
    image.release();
  }
}
