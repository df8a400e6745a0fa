import { type BackupStatus, getBackupStatus } from '@/db/backup/backupStatus';
import type { RecordCounts } from '@/db/backup/notebookRecords';
import { countRecords } from '@/db/backup/recordQueries';
import type { Database } from '@/db/database';
import { countDraftRows } from '@/db/drafts/draftRows';
import type { FileSystem } from '@/services/fileSystem';

import { type BackupScope, estimateBackupSize } from '../create/estimateBackupSize';

export interface Overview {
  status: BackupStatus;
  recordCounts: RecordCounts;
  draftCount: number;
  estimatedBytes: Record<BackupScope, number>;
  availableBytes: number;
}

export async function readOverview(database: Database, fileSystem: FileSystem): Promise<Overview> {
  return {
    status: await getBackupStatus(database),
    recordCounts: await countRecords(database),
    draftCount: await countDraftRows(database),
    estimatedBytes: await estimateBackupSize(database, fileSystem),
    availableBytes: await fileSystem.getAvailableBytes(),
  };
}
