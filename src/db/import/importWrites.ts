import { splitIntoChunks } from '@/core/collections/splitIntoChunks';
import type { ReportProgress } from '@/core/progress';
import { createSearchKey } from '@/core/text/searchKey';
import type { Observation } from '@/types/observation';
import type { Sighting } from '@/types/sighting';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { observations, sightings } from '../schema';
import { refreshLastObservedAt } from '../sightings/sightingWrites';
import { insertTaxa } from '../taxa/insertTaxa';

const WRITE_CHUNK_SIZE = 1000;

/** New rows only. A sighting can belong to an existing observation. */
export interface ImportRows {
  taxa: Taxon[];
  observations: Observation[];
  sightings: Sighting[];
}

/** Writes all of `rows` or, after a failure or a cancellation, none. */
export async function writeImportRows(
  database: Database,
  rows: ImportRows,
  reportProgress: ReportProgress,
): Promise<void> {
  const rowCount = rows.taxa.length + rows.observations.length + rows.sightings.length;
  let writtenRowCount = 0;

  async function writeInChunks<Row>(
    tableRows: Row[],
    writeChunk: (chunk: Row[]) => Promise<void>,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(tableRows, WRITE_CHUNK_SIZE)) {
      await writeChunk(chunk);
      writtenRowCount += chunk.length;
      await reportProgress(writtenRowCount / rowCount);
    }
  }

  await database.transaction(async (transaction) => {
    await writeInChunks(rows.taxa, (chunk) => insertTaxa(transaction, chunk));
    await writeInChunks(rows.observations, (chunk) =>
      insertRows(transaction, observations, chunk.map(addDerivedColumns)),
    );
    await writeInChunks(rows.sightings, (chunk) => insertRows(transaction, sightings, chunk));
    const observationIds = new Set(rows.sightings.map(({ observationId }) => observationId));
    await refreshLastObservedAt(transaction, [...observationIds]);
  });
}

/** `lastObservedAt` is set once the sightings exist. */
function addDerivedColumns(observation: Observation): typeof observations.$inferSelect {
  return {
    ...observation,
    searchKey: createSearchKey(observation.commonNames),
    lastObservedAt: '',
  };
}
