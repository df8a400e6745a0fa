import { gt } from 'drizzle-orm';

import type { Database } from '../database';
import { getMetadata, setMetadata } from '../metadata';
import { media, sightings } from '../schema';
import { countRows } from './recordQueries';

export interface BackupStatus {
  lastBackupAt: string | null;
  /** Added or edited since the last backup. */
  newerSightingCount: number;
  /** Added or edited since the last backup that included the media files. */
  newerMediaCount: number;
}

export async function getBackupStatus(database: Database): Promise<BackupStatus> {
  const lastBackupAt = await getMetadata(database, 'lastBackupAt');
  const lastFullBackupAt = await getMetadata(database, 'lastFullBackupAt');
  return {
    lastBackupAt,
    newerSightingCount: await countRows(
      database,
      sightings,
      gt(sightings.updatedAt, lastBackupAt ?? ''),
    ),
    newerMediaCount: await countRows(database, media, gt(media.updatedAt, lastFullBackupAt ?? '')),
  };
}

/** Call only for an archive that is known to exist outside the app. */
export function setLastBackup(
  database: Database,
  { createdAt, includesMedia }: { createdAt: string; includesMedia: boolean },
): Promise<void> {
  return database.transaction(async (transaction) => {
    await setMetadata(transaction, 'lastBackupAt', createdAt);
    if (includesMedia) await setMetadata(transaction, 'lastFullBackupAt', createdAt);
  });
}
