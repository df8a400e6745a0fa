import { type ReportProgress, scaleProgress } from '@/core/progress';
import type { PickedFile } from '@/services/documentPicker';

import { type BackupArchive, openArchive } from './openArchive';
import { type NotebookStorage, prepareRestore } from './prepareRestore';
import { type RestoreSummary, summarizeRestore } from './summarizeRestore';
import { createWorkingCopy, discardFile } from './workingFiles';
import { openByteSource } from '../zip/byteSource';

export interface RestorePreview {
  /** The file that `archive` reads from. The caller deletes it with `discardFile`. */
  workingCopyUri: string;
  archive: BackupArchive;
  summary: RestoreSummary;
}

/** Validates `file` and reports what restoring it would change. */
export async function previewRestore(
  storage: NotebookStorage,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  const { fileSystem } = storage;
  const workingCopyUri = await createWorkingCopy(fileSystem, file);
  try {
    const source = await openByteSource(fileSystem, workingCopyUri);
    if (!source) throw new Error(`workingCopyUri ${workingCopyUri} does not exist.`);
    const archive = await openArchive(source, scaleProgress(reportProgress, 0.2, 0.7));
    const restore = await prepareRestore(storage, archive, scaleProgress(reportProgress, 0.7, 1));
    return { workingCopyUri, archive, summary: summarizeRestore(restore) };
  } catch (error) {
    await discardFile(fileSystem, workingCopyUri);
    throw error;
  }
}
