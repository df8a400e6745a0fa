import { sql } from 'drizzle-orm';

import { splitIntoChunks } from '@/core/collections/splitIntoChunks';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { observations, sightings } from '../schema';

const LOOKUP_CHUNK_SIZE = 10_000;

export interface ExistingObservation {
  id: string;
  taxonId: string | null;
  hasImportedSightings: boolean;
}

/** Returns those of `values` that some sighting has in `columnName`. */
export async function findExistingSightingValues(
  database: Database,
  columnName: 'id' | 'importKey',
  values: readonly string[],
): Promise<Set<string>> {
  const column = sightings[columnName];
  const existingValues = new Set<string>();
  for (const chunk of splitIntoChunks(values, LOOKUP_CHUNK_SIZE)) {
    const rows = await database
      .select({ value: sql<string>`${column}` })
      .from(sightings)
      .where(isInList(column, chunk));
    for (const { value } of rows) existingValues.add(value);
  }
  return existingValues;
}

export async function listExistingObservations(database: Database): Promise<ExistingObservation[]> {
  return database
    .select({
      id: observations.id,
      taxonId: observations.taxonId,
      hasImportedSightings: sql`EXISTS (
        SELECT 1 FROM sightings WHERE observation_id = observations.id AND import_key IS NOT NULL
      )`.mapWith(Boolean),
    })
    .from(observations);
}
