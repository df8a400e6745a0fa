import { type ReportProgress, runSteps, scaleProgress } from '@/core/progress';
import { readNotebookRecords } from '@/db/backup/recordQueries';
import type { Database } from '@/db/database';
import { getMetadata } from '@/db/metadata';
import type { FileSystem } from '@/services/fileSystem';

import type { BackupArchive } from './openArchive';
import { planRestore, type RestorePlan } from './plan/planRestore';
import { type MediaFilePlan, planMediaFiles } from './planMediaFiles';

export interface NotebookStorage {
  database: Database;
  fileSystem: FileSystem;
}

export type PreparedRestore = RestorePlan & MediaFilePlan;

/** Plans the rows and the files against the notebook as it is now. Writes nothing. */
export async function prepareRestore(
  { database, fileSystem }: NotebookStorage,
  archive: BackupArchive,
  reportProgress: ReportProgress,
): Promise<PreparedRestore> {
  const notebook = await readNotebookRecords(database, scaleProgress(reportProgress, 0, 0.4));
  const starterTaxonCount = Number(await getMetadata(database, 'starterTaxonCount'));
  const plan = await runSteps(
    planRestore(notebook, archive.records, starterTaxonCount),
    scaleProgress(reportProgress, 0.4, 0.6),
  );
  const filePlan = await planMediaFiles(
    fileSystem,
    archive,
    { localMedia: notebook.media, mergedMedia: plan.records.media },
    scaleProgress(reportProgress, 0.6, 1),
  );
  return { ...plan, ...filePlan };
}
