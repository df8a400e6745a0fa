import { isNotNull, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { observations, sightings } from '../schema';

export interface ExistingObservation {
  id: string;
  taxonId: string | null;
  hasImportedSightings: boolean;
}

/** Every non-null value of a column. One JSON string crosses the native boundary faster than rows. */
export async function listSightingValues(
  database: Database,
  columnName: 'id' | 'importKey',
): Promise<string[]> {
  const column = sightings[columnName];
  const [row] = await database
    .select({ json: sql<string>`json_group_array(${column})` })
    .from(sightings)
    .where(isNotNull(column));
  return JSON.parse(row?.json ?? '[]') as string[];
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
