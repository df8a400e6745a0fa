import { collectMediaUris } from '@/core/media/collectMediaUris';
import type { ReportProgress } from '@/core/progress';
import type { FileSystem } from '@/services/fileSystem';
import { resolveMediaUri } from '@/services/mediaFiles';
import type { MediaFiles } from '@/types/media';

import { openByteSource, readChunks } from '../zip/byteSource';
import { CHUNK_BYTES } from '../zip/zipEntry';
import type { ZipWriter } from '../zip/zipWriter';

/** Skips a file that does not exist. Returns the number of items whose original is missing. */
export async function writeMediaFiles(
  fileSystem: FileSystem,
  zip: ZipWriter,
  items: readonly MediaFiles[],
  reportProgress: ReportProgress,
): Promise<number> {
  const uris = [...collectMediaUris(items)];
  const missingUris = new Set<string>();

  for (const [index, uri] of uris.entries()) {
    const progress = index / uris.length;
    await reportProgress(progress);
    const source = await openByteSource(fileSystem, resolveMediaUri(fileSystem, uri));
    if (!source) {
      missingUris.add(uri);
      continue;
    }
    const range = { offset: 0, byteCount: source.byteCount, chunkBytes: CHUNK_BYTES };
    await zip.addStoredEntry(uri, (appendBytes) =>
      readChunks(source, range, async (chunk) => {
        await appendBytes(chunk);
        await reportProgress(progress);
      }),
    );
  }

  return items.filter((item) => missingUris.has(item.fileUri)).length;
}
