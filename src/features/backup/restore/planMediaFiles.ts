import { collectMediaUris } from '@/core/media/collectMediaUris';
import type { ReportProgress } from '@/core/progress';
import type { FileSystem } from '@/services/fileSystem';
import { resolveMediaUri } from '@/services/mediaFiles';
import type { Media } from '@/types/media';

import type { BackupArchive } from './openArchive';
import type { ZipEntry } from '../zip/zipEntry';

export interface MediaFilePlan {
  entriesToExtract: ZipEntry[];
  /** Items of the backup whose original is neither in the archive nor on the device. */
  missingMediaCount: number;
}

/**
 * Selects files by what the device lacks and not by which rows are new, so that a full backup
 * completes an earlier "Records only" restore.
 */
export async function planMediaFiles(
  fileSystem: FileSystem,
  archive: BackupArchive,
  { localMedia, mergedMedia }: { localMedia: readonly Media[]; mergedMedia: readonly Media[] },
  reportProgress: ReportProgress,
): Promise<MediaFilePlan> {
  const backupIds = new Set(archive.records.media.map(({ id }) => id));
  const items = mergedMedia.filter(({ id }) => backupIds.has(id));
  const uris = [...collectMediaUris(items)];
  const usedUris = collectMediaUris(localMedia);
  const entriesToExtract: ZipEntry[] = [];
  const missingUris = new Set<string>();

  for (const [index, uri] of uris.entries()) {
    await reportProgress(index / uris.length);
    const entry = archive.mediaEntries.get(uri);
    const fileInfo = await fileSystem.getFileInfo(resolveMediaUri(fileSystem, uri));
    if (!entry) {
      if (!fileInfo) missingUris.add(uri);
      continue;
    }
    // Media files never change, so an unused file of another size is from an interrupted write.
    const keepsFile = fileInfo && (usedUris.has(uri) || fileInfo.byteCount === entry.byteCount);
    if (!keepsFile) entriesToExtract.push(entry);
  }

  return {
    entriesToExtract,
    missingMediaCount: items.filter(({ fileUri }) => missingUris.has(fileUri)).length,
  };
}
