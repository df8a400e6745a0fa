import { type ReportProgress, scaleProgress } from '@/core/progress';
import { setLastBackup } from '@/db/backup/backupStatus';
import { writeChanges } from '@/db/backup/restoreWrites';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';

import { extractEntry } from './extractEntry';
import type { BackupArchive } from './openArchive';
import { type NotebookStorage, prepareRestore } from './prepareRestore';
import { type RestoreSummary, summarizeRestore } from './summarizeRestore';
import { discardFile } from './workingFiles';
import { assertFreeSpace } from '../assertFreeSpace';
import { ArchiveError } from '../errors';
import { sumByteCounts, type ZipEntry } from '../zip/zipEntry';

export interface RestoreRequest {
  archive: BackupArchive;
  /** The user's choice after a `corruptMedia` error, so that one file cannot block the restore. */
  skipsCorruptMedia: boolean;
}

export interface RestoreResult extends RestoreSummary {
  corruptFileCount: number;
}

/**
 * Writes the files, then the rows. A failure or a cancellation leaves the notebook unchanged. The
 * plan is made again inside the transaction, so that no write since the preview is overwritten.
 */
export async function applyRestore(
  { database, fileSystem }: NotebookStorage,
  { archive, skipsCorruptMedia }: RestoreRequest,
  reportProgress: ReportProgress,
): Promise<RestoreResult> {
  const extractedUris: string[] = [];

  async function extractEntries(
    entries: readonly ZipEntry[],
    reportFileProgress: ReportProgress,
  ): Promise<void> {
    await assertFreeSpace(fileSystem, sumByteCounts(entries));
    await fileSystem.createDirectory(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
    for (const [index, entry] of entries.entries()) {
      const uri = resolveMediaUri(fileSystem, entry.name);
      try {
        await extractEntry(fileSystem, { source: archive.source, entry, uri }, (progress) =>
          reportFileProgress((index + progress) / entries.length),
        );
        extractedUris.push(uri);
      } catch (error) {
        if (!(error instanceof ArchiveError)) throw error;
        if (!skipsCorruptMedia) throw new ArchiveError('corruptMedia', error.message);
      }
    }
  }

  try {
    return await database.transaction(async (transaction) => {
      const restore = await prepareRestore(
        { database: transaction, fileSystem },
        archive,
        scaleProgress(reportProgress, 0, 0.1),
      );
      const { mode, records, changes, entriesToExtract } = restore;
      await extractEntries(entriesToExtract, scaleProgress(reportProgress, 0.1, 0.85));
      const hasTaxonChanges = changes.taxa.inserts.length + changes.taxa.updates.length > 0;
      const newTree = mode === 'replace' || hasTaxonChanges ? records.taxa : null;
      await writeChanges(transaction, { changes, newTree }, scaleProgress(reportProgress, 0.85, 1));
      if (mode === 'replace') await setLastBackup(transaction, archive.manifest);
      await reportProgress(1);
      return {
        ...summarizeRestore(restore),
        corruptFileCount: entriesToExtract.length - extractedUris.length,
      };
    });
  } catch (error) {
    for (const uri of extractedUris) await discardFile(fileSystem, uri);
    throw error;
  }
}
