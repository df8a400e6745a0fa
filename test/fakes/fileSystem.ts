import type { FileSystem } from '@/services/fileSystem';

export interface FakeFileSystem extends FileSystem {
  files: Map<string, { bytes: Uint8Array; modifiedAt: number }>;
  /** A larger write fails as it does on a full disk. */
  availableBytes: number;
}

function getParentUri(uri: string): string {
  return uri.replace(/[^/]+\/?$/, '');
}

/** An in-memory file system. It does not create a missing directory, as on the phone. */
export function createFakeFileSystem(rootUri = 'file:///app/'): FakeFileSystem {
  const files: FakeFileSystem['files'] = new Map();
  const directories = new Set([`${rootUri}documents/`, `${rootUri}cache/`]);

  function listUris(directoryUri: string): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  function readFile(uri: string): Uint8Array {
    const file = files.get(uri);
    if (!file) throw new Error(`ENOENT: ${uri} does not exist.`);
    return file.bytes;
  }

  function writeFile(uri: string, bytes: Uint8Array, addedByteCount = bytes.length) {
    const hasDirectory = [...directories].some((directory) =>
      directory.startsWith(getParentUri(uri)),
    );
    if (uri.startsWith(rootUri) && !hasDirectory)
      throw new Error(`ENOENT: ${uri} has no parent directory.`);
    if (addedByteCount > fileSystem.availableBytes)
      throw new Error('ENOSPC (No space left on device)');
    files.set(uri, { bytes: new Uint8Array(bytes), modifiedAt: Date.now() });
  }

  function assertAbsent(uri: string) {
    if (files.has(uri)) throw new Error(`EEXIST: ${uri} already exists.`);
  }

  const fileSystem: FakeFileSystem = {
    files,
    availableBytes: 64 * 1024 ** 3,
    documentDirectory: `${rootUri}documents/`,
    cacheDirectory: `${rootUri}cache/`,
    getAvailableBytes: async () => fileSystem.availableBytes,
    getFileInfo: async (uri) => {
      const file = files.get(uri);
      return file ? { byteCount: file.bytes.length, modifiedAt: file.modifiedAt } : null;
    },
    getDirectoryBytes: async (directoryUri) =>
      listUris(directoryUri).reduce((sum, uri) => sum + readFile(uri).length, 0),
    listFileNames: async (directoryUri) =>
      listUris(directoryUri)
        .filter((uri) => getParentUri(uri) === directoryUri)
        .map((uri) => uri.slice(directoryUri.length)),
    createDirectory: async (directoryUri) => void directories.add(directoryUri),
    deleteDirectory: async (directoryUri) => {
      listUris(directoryUri).forEach((uri) => files.delete(uri));
      for (const directory of [...directories].filter((uri) => uri.startsWith(directoryUri))) {
        directories.delete(directory);
        directories.add(getParentUri(directoryUri));
      }
    },
    deleteFile: async (uri) => void files.delete(uri),
    copyFile: async (sourceUri, destinationUri) => {
      assertAbsent(destinationUri);
      writeFile(destinationUri, readFile(sourceUri));
    },
    moveFile: async (sourceUri, destinationUri) => {
      assertAbsent(destinationUri);
      writeFile(destinationUri, readFile(sourceUri), 0);
      files.delete(sourceUri);
    },
    readBytes: async (uri) => readFile(uri).slice(),
    readBase64: async (uri) => Buffer.from(readFile(uri)).toString('base64'),
    readRange: async (uri, offset, byteCount) => readFile(uri).slice(offset, offset + byteCount),
    writeBytes: async (uri, bytes) => writeFile(uri, bytes),
    appendBytes: async (uri, bytes) =>
      writeFile(
        uri,
        Buffer.concat([files.get(uri)?.bytes ?? new Uint8Array(), bytes]),
        bytes.length,
      ),
  };
  return fileSystem;
}
