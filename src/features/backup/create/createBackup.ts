import { strToU8 } from 'fflate';

import { getFileNameTimestamp } from '@/core/datetime/timestamp';
import { type ReportProgress, scaleProgress } from '@/core/progress';
import type { Database } from '@/db/database';
import {
  type OutputDestination,
  type OutputFile,
  type OutputServices,
  writeOutputFile,
} from '@/services/outputFile';
import type { Services } from '@/services/services';

import { type BackupScope, estimateBackupSize } from './estimateBackupSize';
import { writeMediaFiles } from './writeMediaFiles';
import { writeRecords } from './writeRecords';
import { assertFreeSpace } from '../assertFreeSpace';
import { MANIFEST_NAME } from '../format/entryNames';
import { assertEntriesWithinLimits } from '../format/limits';
import { FORMAT_NAME, FORMAT_VERSION, type Manifest } from '../format/manifest';
import { createZipWriter, type ZipWriter } from '../zip/zipWriter';

const FILE_NAME_PREFIXES: Record<BackupScope, string> = {
  everything: 'dryas-backup',
  recordsOnly: 'dryas-backup-records',
};

interface BackupContext {
  database: Database;
  services: OutputServices & Pick<Services, 'appVersion'>;
}

export interface BackupRequest {
  scope: BackupScope;
  destination: OutputDestination;
}

interface ArchiveContent {
  manifest: Manifest;
  /** Photos and videos whose original is not on the device. */
  missingMediaCount: number;
}

export interface CreatedBackup extends ArchiveContent {
  file: OutputFile;
}

/** Returns null when the user dismisses the directory picker. */
export async function createBackup(
  context: BackupContext,
  { scope, destination }: BackupRequest,
  reportProgress: ReportProgress,
): Promise<CreatedBackup | null> {
  const { database, services } = context;
  const fileName = `${FILE_NAME_PREFIXES[scope]}-${getFileNameTimestamp()}.zip`;

  let content: ArchiveContent | undefined;
  const file = await writeOutputFile(
    services,
    { destination, fileName, mimeType: 'application/zip' },
    async (appendBytes) => {
      // A picked directory can be on another volume, whose free space is unknown.
      if (destination === 'shareSheet') {
        const estimatedBytes = await estimateBackupSize(database, services.fileSystem);
        await assertFreeSpace(services.fileSystem, estimatedBytes[scope]);
      }
      content = await writeArchive(context, createZipWriter(appendBytes), scope, reportProgress);
    },
  );
  return file && content ? { ...content, file } : null;
}

async function writeArchive(
  { database, services }: BackupContext,
  zip: ZipWriter,
  scope: BackupScope,
  reportProgress: ReportProgress,
): Promise<ArchiveContent> {
  const includesMedia = scope === 'everything';
  const recordShare = includesMedia ? 0.1 : 1;

  const { createdAt, recordCounts, mediaFiles } = await writeRecords(
    database,
    zip,
    scaleProgress(reportProgress, 0, recordShare),
  );
  const missingMediaCount = await writeMediaFiles(
    services.fileSystem,
    zip,
    includesMedia ? mediaFiles : [],
    scaleProgress(reportProgress, recordShare, 1),
  );

  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    appVersion: services.appVersion,
    createdAt,
    includesMedia,
    recordCounts,
  };
  await zip.addDeflatedEntry(MANIFEST_NAME, strToU8(JSON.stringify(manifest, null, 2)));
  assertEntriesWithinLimits(zip.entries);
  await zip.endArchive();
  return { manifest, missingMediaCount };
}
