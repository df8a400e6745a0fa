/** Small enough that Hermes computes a chunk's CRC-32 within a few frames. */
export const CHUNK_BYTES = 512 * 1024;

export interface EntrySize {
  name: string;
  /** Uncompressed. */
  byteCount: number;
}

/** An entry as the central directory declares it. */
export interface ZipEntry extends EntrySize {
  compressedByteCount: number;
  compressionMethod: number;
  crc32: number;
  headerOffset: number;
}

export function sumByteCounts(entries: readonly EntrySize[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteCount, 0);
}
