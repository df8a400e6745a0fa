import { Asset } from 'expo-asset';

import { createId } from '@/core/createId';
import type { FileSystem } from '@/services/fileSystem';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';
import type { MediaInput } from '@/types/media';

import { SAMPLE_IMAGES, type SampleImageName } from './sampleImages';

export async function copySampleImage(
  fileSystem: FileSystem,
  name: SampleImageName,
): Promise<MediaInput> {
  const { photo, thumbnail } = SAMPLE_IMAGES[name];
  const id = createId();
  const fileUri = `${MEDIA_DIRECTORY}${id}.jpg`;
  const thumbUri = `${MEDIA_DIRECTORY}${id}.thumb.jpg`;
  await fileSystem.createDirectory(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
  await fileSystem.copyFile(Asset.fromModule(photo).uri, resolveMediaUri(fileSystem, fileUri));
  await fileSystem.copyFile(Asset.fromModule(thumbnail).uri, resolveMediaUri(fileSystem, thumbUri));
  return {
    id,
    kind: 'photo',
    fileUri,
    thumbUri,
    exifLat: null,
    exifLon: null,
    savedToLibrary: false,
  };
}
