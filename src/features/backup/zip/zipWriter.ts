import { clamp } from 'date-fns/clamp';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { AppendBytes } from '@/services/outputFile';

import { concatenateBytes } from './concatenateBytes';
import { CHUNK_BYTES, type EntrySize } from './zipEntry';

/** fflate throws for an entry whose modification time is outside these years. */
const ENTRY_TIME_RANGE = { start: new Date(1980, 0, 2), end: new Date(2099, 11, 30) };

/** Await each call before the next one. */
export interface ZipWriter {
  entries: readonly EntrySize[];
  addDeflatedEntry: (name: string, bytes: Uint8Array) => Promise<void>;
  addStoredEntry: (
    name: string,
    writeContent: (appendBytes: AppendBytes) => Promise<void>,
  ) => Promise<void>;
  /** Writes the central directory. */
  endArchive: () => Promise<void>;
}

/** fflate switches to ZIP64 by itself past 4 GiB or 65,535 entries. */
export function createZipWriter(appendOutput: AppendBytes): ZipWriter {
  const modifiedAt = clamp(new Date(), ENTRY_TIME_RANGE);
  const entries: EntrySize[] = [];
  let bufferedChunks: Uint8Array[] = [];
  let bufferedByteCount = 0;

  // fflate calls this synchronously from `add`, `push` and `end`.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    bufferedChunks.push(chunk);
    bufferedByteCount += chunk.length;
  });

  async function flushBuffer(): Promise<void> {
    const bytes = concatenateBytes(bufferedChunks);
    bufferedChunks = [];
    bufferedByteCount = 0;
    await appendOutput(bytes);
  }

  async function addEntry(
    stream: ZipPassThrough | ZipDeflate,
    writeContent: (appendBytes: AppendBytes) => Promise<void>,
  ): Promise<void> {
    stream.mtime = modifiedAt;
    zip.add(stream);
    await writeContent(async (bytes) => {
      stream.push(bytes);
      // Each append reopens the output file, so small entries share one.
      if (bufferedByteCount >= CHUNK_BYTES) await flushBuffer();
    });
    stream.push(new Uint8Array(), true);
    entries.push({ name: stream.filename, byteCount: stream.size });
  }

  return {
    entries,
    addDeflatedEntry: (name, bytes) =>
      addEntry(new ZipDeflate(name, { level: 1 }), (appendBytes) => appendBytes(bytes)),
    addStoredEntry: (name, writeContent) => addEntry(new ZipPassThrough(name), writeContent),
    endArchive: async () => {
      zip.end();
      await flushBuffer();
    },
  };
}
