import { createId } from '@/core/createId';
import type { PickedFile } from '@/services/documentPicker';
import type { FileSystem } from '@/services/fileSystem';

import { assertFreeSpace } from '../assertFreeSpace';

/**
 * Copies `file` into the cache, because an Android content URI allows no reliable random access.
 * On iOS the copy is a clone and takes no space.
 */
export async function createWorkingCopy(fileSystem: FileSystem, file: PickedFile): Promise<string> {
  const directoryUri = `${fileSystem.cacheDirectory}restore/`;
  // Holds the copy of an earlier restore when the process was killed during it.
  await fileSystem.deleteDirectory(directoryUri);
  await assertFreeSpace(fileSystem, file.byteCount);
  await fileSystem.createDirectory(directoryUri);

  // A unique name, because a cancelled restore deletes its copy only once the copying has ended.
  const uri = `${directoryUri}${createId()}.zip`;
  try {
    await fileSystem.copyFile(file.uri, uri);
  } catch (error) {
    await discardFile(fileSystem, uri);
    throw error;
  }
  return uri;
}

/** Never rejects: a failed clean-up must not hide the result of the restore. */
export async function discardFile(fileSystem: FileSystem, uri: string): Promise<void> {
  await fileSystem.deleteFile(uri).catch(() => undefined);
}
