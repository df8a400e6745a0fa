import { and, gt, lte } from 'drizzle-orm';

import { getTimestamp } from '@/core/datetime/timestamp';

import { countRows } from '../countRows';
import type { Database } from '../database';
import { getMetadata, setMetadata } from '../metadata';
import { media, sightings } from '../schema';
import type { RecordCounts } from './notebookRecords';

export interface BackupStatus {
  lastBackupAt: string | null;
  /** Added or edited since the last backup. */
  newerSightingCount: number;
  /** Added or edited since the last backup that included the media files. */
  newerMediaCount: number;
}

interface CompletedBackup {
  createdAt: string;
  includesMedia: boolean;
  recordCounts: RecordCounts;
}

export async function getBackupStatus(database: Database): Promise<BackupStatus> {
  const lastBackupAt = await getMetadata(database, 'lastBackupAt');
  return {
    lastBackupAt,
    newerSightingCount: await countNewerRows(database, sightings, {
      backedUpAt: lastBackupAt,
      backedUpCount: Number(await getMetadata(database, 'backedUpSightingCount')),
    }),
    newerMediaCount: await countNewerRows(database, media, {
      backedUpAt: await getMetadata(database, 'lastFullBackupAt'),
      backedUpCount: Number(await getMetadata(database, 'backedUpMediaCount')),
    }),
  };
}

/** Call only for an archive that is known to exist outside the app. */
export function setLastBackup(
  database: Database,
  { createdAt, includesMedia, recordCounts }: CompletedBackup,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await setMetadata(transaction, 'lastBackupAt', createdAt);
    await setMetadata(transaction, 'backedUpSightingCount', String(recordCounts.sightings));
    if (!includesMedia) return;
    await setMetadata(transaction, 'lastFullBackupAt', createdAt);
    await setMetadata(transaction, 'backedUpMediaCount', String(recordCounts.media));
  });
}

/**
 * A new row has an `updatedAt` before the backup when it was restored, imported from an export or
 * saved with a wrong device clock. The increase of the row count reveals such rows.
 */
async function countNewerRows(
  database: Database,
  table: typeof sightings | typeof media,
  { backedUpAt, backedUpCount }: { backedUpAt: string | null; backedUpCount: number },
): Promise<number> {
  // Without the upper bound, a row with a future `updatedAt` would be newer than every backup.
  const isUpdated = and(
    gt(table.updatedAt, backedUpAt ?? ''),
    lte(table.updatedAt, getTimestamp()),
  );
  const updatedCount = await countRows(database, table, isUpdated);
  const addedCount = (await countRows(database, table)) - backedUpCount;
  return Math.max(updatedCount, addedCount);
}
