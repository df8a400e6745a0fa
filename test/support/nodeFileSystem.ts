import { constants, existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystem } from '@/services/fileSystem';

/** A FileSystem on real files below `rootPath`, for data that does not fit in memory. */
export function createNodeFileSystem(rootPath: string): FileSystem {
  function createRootDirectory(name: string) {
    mkdirSync(join(rootPath, name), { recursive: true });
    return `${pathToFileURL(join(rootPath, name)).href}/`;
  }

  return {
    documentDirectory: createRootDirectory('documents'),
    cacheDirectory: createRootDirectory('cache'),
    getAvailableBytes: async () => {
      const { bavail, bsize } = await fs.statfs(rootPath);
      return bavail * bsize;
    },
    getFileInfo: async (uri) => {
      if (!existsSync(fileURLToPath(uri))) return null;
      const { size, mtimeMs } = await fs.stat(fileURLToPath(uri));
      return { byteCount: size, modifiedAt: mtimeMs };
    },
    getDirectoryBytes: async (directoryUri) => {
      let byteCount = 0;
      for (const { parentPath, name } of await listFiles(directoryUri, { recursive: true })) {
        byteCount += (await fs.stat(join(parentPath, name))).size;
      }
      return byteCount;
    },
    listFileNames: async (directoryUri) =>
      (await listFiles(directoryUri, { recursive: false })).map(({ name }) => name),
    createDirectory: async (directoryUri) =>
      void (await fs.mkdir(fileURLToPath(directoryUri), { recursive: true })),
    deleteDirectory: (directoryUri) =>
      fs.rm(fileURLToPath(directoryUri), { recursive: true, force: true }),
    deleteFile: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    copyFile: (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), fileURLToPath(destinationUri), constants.COPYFILE_EXCL),
    moveFile: async (sourceUri, destinationUri) => {
      // Unlike rename, link rejects an existing destination.
      await fs.link(fileURLToPath(sourceUri), fileURLToPath(destinationUri));
      await fs.unlink(fileURLToPath(sourceUri));
    },
    readBytes: (uri) => fs.readFile(fileURLToPath(uri)),
    readBase64: (uri) => fs.readFile(fileURLToPath(uri), 'base64'),
    readRange: async (uri, offset, byteCount) => {
      const handle = await fs.open(fileURLToPath(uri));
      try {
        const { buffer, bytesRead } = await handle.read(
          new Uint8Array(byteCount),
          0,
          byteCount,
          offset,
        );
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    writeBytes: (uri, bytes) => fs.writeFile(fileURLToPath(uri), bytes),
    appendBytes: (uri, bytes) => fs.appendFile(fileURLToPath(uri), bytes),
  };
}

async function listFiles(directoryUri: string, { recursive }: { recursive: boolean }) {
  const path = fileURLToPath(directoryUri);
  const entries = existsSync(path)
    ? await fs.readdir(path, { recursive, withFileTypes: true })
    : [];
  return entries.filter((entry) => entry.isFile());
}
