import { eq } from 'drizzle-orm';

import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import { type ReportProgress, scaleProgress } from '@/core/progress';
import { createSearchKey } from '@/core/text/searchKey';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { writeImportRows } from '../import/importWrites';
import { insertRows } from '../insertRows';
import { isInList } from '../isInList';
import { media, observations, sightings, taxa } from '../schema';
import type { RecordOfType, RecordType } from './notebookRecords';
import { refreshLastObservedAt } from '../sightings/sightingWrites';

const MEDIA_ROWS_PER_INSERT = 1000;

export interface RowChanges<Row> {
  inserts: Row[];
  updates: Row[];
}

export type NotebookChanges = { [Type in RecordType]: RowChanges<RecordOfType[Type]> };

/** `newTree` replaces every taxon, and already includes `changes.taxa`. Null keeps the tree. */
export async function writeChanges(
  transaction: Database,
  { changes, newTree }: { changes: NotebookChanges; newTree: Taxon[] | null },
  reportProgress: ReportProgress,
): Promise<void> {
  if (newTree) {
    // The tree is rewritten whole, because single renames and moves can violate its unique index
    // in an intermediate state. The pragma ends with the transaction.
    await transaction.execute('PRAGMA defer_foreign_keys = ON');
    await transaction.delete(taxa);
  }
  const newRows = {
    taxa: newTree ?? [],
    observations: changes.observations.inserts,
    sightings: changes.sightings.inserts,
  };
  await writeImportRows(transaction, newRows, scaleProgress(reportProgress, 0, 0.7));

  const mediaChunks = splitIntoChunks(changes.media.inserts, MEDIA_ROWS_PER_INSERT);
  await writeEach(mediaChunks, scaleProgress(reportProgress, 0.7, 0.85), (chunk) =>
    insertRows(transaction, media, chunk),
  );
  await updateRows(transaction, changes, scaleProgress(reportProgress, 0.85, 1));
}

async function updateRows(
  transaction: Database,
  changes: NotebookChanges,
  reportProgress: ReportProgress,
): Promise<void> {
  const observationIds = await listAffectedObservationIds(transaction, changes.sightings.updates);

  await writeEach(
    changes.observations.updates,
    scaleProgress(reportProgress, 0, 0.3),
    ({ id, ...columns }) =>
      transaction
        .update(observations)
        .set({ ...columns, searchKey: createSearchKey(columns.commonNames) })
        .where(eq(observations.id, id)),
  );
  await writeEach(
    changes.sightings.updates,
    scaleProgress(reportProgress, 0.3, 0.8),
    ({ id, ...columns }) => transaction.update(sightings).set(columns).where(eq(sightings.id, id)),
  );
  await writeEach(
    changes.media.updates,
    scaleProgress(reportProgress, 0.8, 1),
    ({ id, ...columns }) => transaction.update(media).set(columns).where(eq(media.id, id)),
  );
  await refreshLastObservedAt(transaction, observationIds);
}

/** The observations that `updatedSightings` belong to, before and after the update. */
async function listAffectedObservationIds(
  transaction: Database,
  updatedSightings: readonly Sighting[],
): Promise<string[]> {
  const storedRows = await transaction
    .selectDistinct({ observationId: sightings.observationId })
    .from(sightings)
    .where(
      isInList(
        sightings.id,
        updatedSightings.map(({ id }) => id),
      ),
    );
  return [...storedRows, ...updatedSightings].map(({ observationId }) => observationId);
}

async function writeEach<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  writeItem: (item: Item) => PromiseLike<unknown>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await reportProgress(index / items.length);
    await writeItem(item);
  }
}
