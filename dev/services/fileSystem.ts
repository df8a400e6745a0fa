import type { FileSystem } from '@/services/fileSystem';

function openCache(): Promise<Cache> {
  return caches.open('files');
}

/** Resolves once the service worker answers this page's requests for stored files. */
export async function startFileServer(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  await serviceWorker.register('/fileServer.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

/** `uri` is a stored file, a bundled asset or a `blob:` URL. */
export async function readBlob(uri: string): Promise<Blob> {
  const response = (await caches.match(uri)) ?? (await fetch(uri));
  if (!response.ok) throw new Error(`Reading ${uri} failed with status ${response.status}.`);
  return response.blob();
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const headers = { 'Content-Length': String(blob.size), 'X-Modified-At': String(Date.now()) };
  await (await openCache()).put(uri, new Response(blob, { headers }));
}

async function listUris(directoryUri: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map((request) => request.url).filter((uri) => uri.startsWith(directoryUri));
}

/** Stores files in the browser's Cache Storage, in one root directory per notebook. */
export function createPreviewFileSystem(notebookName: string): FileSystem {
  const rootUri = `${location.origin}/files/${notebookName}/`;
  const fileSystem: FileSystem = {
    documentDirectory: `${rootUri}documents/`,
    cacheDirectory: `${rootUri}cache/`,
    getAvailableBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getFileInfo: async (uri) => {
      const headers = (await caches.match(uri))?.headers;
      if (!headers) return null;
      return {
        byteCount: Number(headers.get('Content-Length')),
        modifiedAt: Number(headers.get('X-Modified-At')),
      };
    },
    getDirectoryBytes: async (directoryUri) => {
      const fileInfos = await Promise.all(
        (await listUris(directoryUri)).map(fileSystem.getFileInfo),
      );
      return fileInfos.reduce((sum, fileInfo) => sum + (fileInfo?.byteCount ?? 0), 0);
    },
    listFileNames: async (directoryUri) => {
      const relativeUris = (await listUris(directoryUri)).map((uri) =>
        uri.slice(directoryUri.length),
      );
      return relativeUris.filter((uri) => !uri.includes('/'));
    },
    // A directory is only a URI prefix here.
    createDirectory: async () => undefined,
    deleteDirectory: async (directoryUri) => {
      await Promise.all((await listUris(directoryUri)).map(fileSystem.deleteFile));
    },
    deleteFile: async (uri) => {
      await (await openCache()).delete(uri);
    },
    copyFile: async (sourceUri, destinationUri) =>
      writeBlob(destinationUri, await readBlob(sourceUri)),
    moveFile: async (sourceUri, destinationUri) => {
      await fileSystem.copyFile(sourceUri, destinationUri);
      await fileSystem.deleteFile(sourceUri);
    },
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    readBase64: async (uri) => {
      const bytes = await fileSystem.readBytes(uri);
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
    readRange: async (uri, offset, byteCount) =>
      new Uint8Array(await (await readBlob(uri)).slice(offset, offset + byteCount).arrayBuffer()),
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
    appendBytes: async (uri, bytes) => {
      const storedBlob = await (await caches.match(uri))?.blob();
      await writeBlob(uri, new Blob([storedBlob ?? '', bytes.slice()]));
    },
  };
  return fileSystem;
}
