import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileSystem } from '../fileSystem';

export function createDeviceFileSystem(): FileSystem {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    getAvailableBytes: async () => Paths.availableDiskSpace,
    getFileInfo: async (uri) => {
      const { exists, size, modificationTime } = new File(uri).info();
      return exists ? { byteCount: size ?? 0, modifiedAt: modificationTime ?? 0 } : null;
    },
    getDirectoryBytes: async (directoryUri) => {
      const directory = new Directory(directoryUri);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    listFileNames: async (directoryUri) => {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    createDirectory: async (directoryUri) =>
      new Directory(directoryUri).create({ intermediates: true, idempotent: true }),
    deleteDirectory: async (directoryUri) => deleteIfPresent(new Directory(directoryUri)),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(new File(destinationUri)),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri)),
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    readRange: async (uri, offset, byteCount) =>
      runWithHandle(new File(uri), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    writeBytes: async (uri, bytes) => writeThroughHandle(new File(uri), FileMode.Truncate, bytes),
    appendBytes: async (uri, bytes) => {
      if (uri.startsWith('content://')) {
        // On Android, a handle to a content URI does not retain its file descriptor.
        new File(uri).write(bytes, { append: true });
      } else {
        writeThroughHandle(new File(uri), FileMode.Append, bytes);
      }
    },
  };
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/**
 * A handle reports a full disk as an error. `File.write` can instead raise an Objective-C exception
 * on iOS, and ignores a partial write on Android.
 */
function writeThroughHandle(file: File, mode: FileMode, bytes: Uint8Array): void {
  if (!file.exists) file.create();
  runWithHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  callback: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}
