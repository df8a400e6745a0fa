import type { FileSystem } from '@/services/fileSystem';

import { ArchiveError } from '../errors';

/** Random access to a file that is too large for memory. */
export interface ByteSource {
  byteCount: number;
  /** Returns exactly `byteCount` bytes, or rejects. */
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array>;
}

/** Returns null when the file does not exist. */
export async function openByteSource(
  fileSystem: FileSystem,
  uri: string,
): Promise<ByteSource | null> {
  const fileInfo = await fileSystem.getFileInfo(uri);
  if (!fileInfo) return null;

  return {
    byteCount: fileInfo.byteCount,
    readRange: async (offset, byteCount) => {
      if (offset + byteCount > fileInfo.byteCount) {
        throw new ArchiveError(
          'corrupt',
          `offset ${offset} + byteCount ${byteCount} exceeds the size of ${uri}.`,
        );
      }
      const bytes = await fileSystem.readRange(uri, offset, byteCount);
      if (bytes.length !== byteCount) {
        throw new Error(
          `Read ${bytes.length} bytes at offset ${offset} of ${uri}, expected ${byteCount}.`,
        );
      }
      return bytes;
    },
  };
}

export async function readChunks(
  source: ByteSource,
  { offset, byteCount, chunkBytes }: { offset: number; byteCount: number; chunkBytes: number },
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const endOffset = offset + byteCount;
  for (let chunkOffset = offset; chunkOffset < endOffset; chunkOffset += chunkBytes) {
    await onChunk(
      await source.readRange(chunkOffset, Math.min(chunkBytes, endOffset - chunkOffset)),
    );
  }
}

export async function readView(
  source: ByteSource,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  const bytes = await source.readRange(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Little-endian, like every number in a ZIP file. */
export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
