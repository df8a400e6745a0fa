import type { ReportProgress } from '@/core/progress';
import type { FileSystem } from '@/services/fileSystem';

import { discardFile } from './workingFiles';
import type { ByteSource } from '../zip/byteSource';
import { streamEntry } from '../zip/readEntry';
import type { ZipEntry } from '../zip/zipEntry';

/**
 * The file gets its name only after its CRC-32 is verified. A row may already refer to that name,
 * and must not find a partial file there when the process is killed.
 */
export async function extractEntry(
  fileSystem: FileSystem,
  { source, entry, uri }: { source: ByteSource; entry: ZipEntry; uri: string },
  reportProgress: ReportProgress,
): Promise<void> {
  const partialUri = `${uri}.partial`;
  let byteCount = 0;
  try {
    await fileSystem.writeBytes(partialUri, new Uint8Array());
    await streamEntry(source, entry, async (chunk) => {
      await fileSystem.appendBytes(partialUri, chunk);
      byteCount += chunk.length;
      await reportProgress(byteCount / Math.max(entry.byteCount, 1));
    });
    await fileSystem.deleteFile(uri);
    await fileSystem.moveFile(partialUri, uri);
  } catch (error) {
    await discardFile(fileSystem, partialUri);
    throw error;
  }
}
