import { sumRecordCounts } from '@/db/backup/notebookRecords';
import { countRecords } from '@/db/backup/recordQueries';
import type { Database } from '@/db/database';
import type { FileSystem } from '@/services/fileSystem';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';

const COMPRESSED_BYTES_PER_RECORD = 80;

export type BackupScope = 'everything' | 'recordsOnly';

/** In bytes. */
export async function estimateBackupSize(
  database: Database,
  fileSystem: FileSystem,
): Promise<Record<BackupScope, number>> {
  const recordBytes = sumRecordCounts(await countRecords(database)) * COMPRESSED_BYTES_PER_RECORD;
  const mediaBytes = await fileSystem.getDirectoryBytes(
    resolveMediaUri(fileSystem, MEDIA_DIRECTORY),
  );
  return { everything: recordBytes + mediaBytes, recordsOnly: recordBytes };
}
