import { Inflate, ZipPassThrough } from 'fflate';

import { type ByteSource, readChunks, readView } from './byteSource';
import { concatenateBytes } from './concatenateBytes';
import { CHUNK_BYTES, type ZipEntry } from './zipEntry';
import { LOCAL_HEADER } from './zipLayout';
import { ArchiveError } from '../errors';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
/** DEFLATE expands at most about a thousandfold, so one chunk yields at most about 8 MB. */
const DEFLATED_CHUNK_BYTES = 8 * 1024;

interface Decoder {
  chunkBytes: number;
  decodeChunk: (chunk: Uint8Array) => Uint8Array;
}

/**
 * Passes the content of `entry` to `onChunk`, then verifies its size and CRC-32. It reads by the
 * central directory's offset and size: fflate's `Unzip` ends an entry at any signature in its data.
 */
export async function streamEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const { chunkBytes, decodeChunk } = createDecoder(entry);
  const offset = await findDataOffset(source, entry);
  // fflate exposes its CRC-32 only through this stream.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;

  await readChunks(
    source,
    { offset, byteCount: entry.compressedByteCount, chunkBytes },
    async (chunk) => {
      const bytes = decodeChunk(chunk);
      if (checksum.size + bytes.length > entry.byteCount) {
        throw createEntryError(entry, `exceeds its declared size of ${entry.byteCount} bytes`);
      }
      checksum.push(bytes);
      await onChunk(bytes);
    },
  );

  checksum.push(new Uint8Array(), true);
  if (checksum.size !== entry.byteCount || checksum.crc >>> 0 !== entry.crc32) {
    throw createEntryError(entry, 'does not match its declared size and CRC-32');
  }
}

/** The caller limits `entry.byteCount`. */
export async function readEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await streamEntry(source, entry, async (chunk) => void chunks.push(chunk));
  return concatenateBytes(chunks);
}

async function findDataOffset(source: ByteSource, entry: ZipEntry): Promise<number> {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER.size);
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw createEntryError(entry, `has no local header at offset ${entry.headerOffset}`);
  }
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
  return entry.headerOffset + LOCAL_HEADER.size + nameLength + extraLength;
}

function createDecoder(entry: ZipEntry): Decoder {
  switch (entry.compressionMethod) {
    case STORED_METHOD:
      return { chunkBytes: CHUNK_BYTES, decodeChunk: (chunk) => chunk };
    case DEFLATE_METHOD:
      return { chunkBytes: DEFLATED_CHUNK_BYTES, decodeChunk: createInflater(entry) };
    default:
      throw createEntryError(
        entry,
        `has the unsupported compressionMethod ${entry.compressionMethod}`,
      );
  }
}

function createInflater(entry: ZipEntry): Decoder['decodeChunk'] {
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk) => {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw createEntryError(entry, `is not valid DEFLATE data (${String(error)})`);
    }
    return concatenateBytes(outputChunks.splice(0));
  };
}

function createEntryError(entry: ZipEntry, description: string): ArchiveError {
  return new ArchiveError('corrupt', `Entry ${entry.name} ${description}.`);
}
