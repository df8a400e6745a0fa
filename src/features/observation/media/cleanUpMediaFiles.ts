import * as v from 'valibot';

import { DAY_MS } from '@/core/datetime/durations';
import { listDraftRows } from '@/db/drafts/draftRows';
import { findUnreferencedUris } from '@/db/media/mediaReferences';
import { countObservations } from '@/db/observations/observationQueries';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { MEDIA_DIRECTORY, resolveMediaUri } from '@/services/mediaFiles';

import { listDraftUris } from '../draft/draft';
import { type DraftStorage, parseDraftRow } from '../draft/draftStorage';

const STORAGE_KEY = 'mediaCleanUp';
const SCAN_INTERVAL_MS = 7 * DAY_MS;

const scanSchema = v.object({
  scannedAt: v.number(),
  /** The modification time of each unreferenced file. */
  modifiedAtByUri: v.record(v.string(), v.number()),
});

const storedScanSchema = v.fallback(v.pipe(v.string(), v.parseJson(), scanSchema), {
  scannedAt: 0,
  modifiedAtByUri: {},
});

/**
 * Deletes the files that an interrupted write or delete left behind. A file must be unreferenced
 * and unmodified in two scans a week apart, which excludes the files of any running task.
 */
export async function cleanUpMediaFiles(
  storage: DraftStorage,
  keyValueStorage: KeyValueStorage,
): Promise<void> {
  const previousScan = v.parse(storedScanSchema, await keyValueStorage.getItem(STORAGE_KEY));
  if (Date.now() - previousScan.scannedAt < SCAN_INTERVAL_MS) return;

  const { fileSystem } = storage;
  const scan: v.InferOutput<typeof scanSchema> = { scannedAt: Date.now(), modifiedAtByUri: {} };
  for (const relativeUri of await listOrphanedUris(storage)) {
    const uri = resolveMediaUri(fileSystem, relativeUri);
    const fileInfo = await fileSystem.getFileInfo(uri);
    if (!fileInfo) continue;
    if (fileInfo.modifiedAt === previousScan.modifiedAtByUri[relativeUri]) {
      await fileSystem.deleteFile(uri);
    } else {
      scan.modifiedAtByUri[relativeUri] = fileInfo.modifiedAt;
    }
  }
  await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(scan));
}

async function listOrphanedUris({ database, fileSystem }: DraftStorage): Promise<string[]> {
  const fileNames = await fileSystem.listFileNames(resolveMediaUri(fileSystem, MEDIA_DIRECTORY));
  // One transaction, because Save and Undo move references between the drafts and the media table.
  return database.transaction(async (transaction) => {
    // Files beside an empty notebook may be all that remains of a lost database.
    if ((await countObservations(transaction, {})).observationCount === 0) return [];

    const uris = new Set(fileNames.map((fileName) => MEDIA_DIRECTORY + fileName));
    for (const row of await listDraftRows(transaction)) {
      const draft = parseDraftRow(row);
      // An unreadable draft may refer to any file.
      if (!draft) return [];
      listDraftUris(draft).forEach((uri) => uris.delete(uri));
    }
    return findUnreferencedUris(transaction, [...uris]);
  });
}
