import type { RecordType } from '@/db/backup/notebookRecords';
import type { RowChanges } from '@/db/backup/restoreWrites';

import type { PreparedRestore } from './prepareRestore';

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
}

export interface RestoreSummary extends Pick<
  PreparedRestore,
  'mode' | 'skippedChanges' | 'missingMediaCount'
> {
  counts: Record<RecordType, ChangeCounts>;
  hasChanges: boolean;
}

export function summarizeRestore(restore: PreparedRestore): RestoreSummary {
  const { mode, changes, skippedChanges, missingMediaCount } = restore;
  const counts = {
    taxa: countChanges(changes.taxa),
    observations: countChanges(changes.observations),
    sightings: countChanges(changes.sightings),
    media: countMediaChanges(restore),
  };
  const hasChanges = Object.values(counts).some(
    ({ addedCount, updatedCount }) => addedCount + updatedCount > 0,
  );
  return { mode, counts, hasChanges, skippedChanges, missingMediaCount };
}

function countChanges({ inserts, updates }: RowChanges<unknown>): ChangeCounts {
  return { addedCount: inserts.length, updatedCount: updates.length };
}

/** An existing row whose file arrives counts as added, since that is what the user sees. */
function countMediaChanges({ records, changes, entriesToExtract }: PreparedRestore): ChangeCounts {
  const extractedUris = new Set(entriesToExtract.map(({ name }) => name));
  const addedItems = new Set([
    ...changes.media.inserts,
    ...records.media.filter(
      (item) => extractedUris.has(item.fileUri) || extractedUris.has(item.thumbUri),
    ),
  ]);
  return {
    addedCount: addedItems.size,
    updatedCount: changes.media.updates.filter((item) => !addedItems.has(item)).length,
  };
}
