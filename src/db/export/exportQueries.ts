import { eq, getTableColumns } from 'drizzle-orm';

import type { ObservationFilter, ObservationInput } from '@/types/observation';
import type { Sighting } from '@/types/sighting';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { buildSightingCondition } from '../observations/filterConditions';
import { observations, sightings } from '../schema';

export type ExportedSighting = Sighting & ObservationInput;

/** Oldest first. */
export async function listSightingIds(
  database: Database,
  filter: ObservationFilter,
): Promise<string[]> {
  const rows = await database
    .select({ id: sightings.id })
    .from(sightings)
    .where(buildSightingCondition(filter))
    .orderBy(sightings.observedAt, sightings.id);
  return rows.map(({ id }) => id);
}

/** The sightings with their observations' fields, oldest first. */
export async function listExportedSightings(
  database: Database,
  sightingIds: readonly string[],
): Promise<ExportedSighting[]> {
  return database
    .select({
      ...getTableColumns(sightings),
      taxonId: observations.taxonId,
      commonNames: observations.commonNames,
      notesMd: observations.notesMd,
    })
    .from(sightings)
    .innerJoin(observations, eq(observations.id, sightings.observationId))
    .where(isInList(sightings.id, sightingIds))
    .orderBy(sightings.observedAt, sightings.id);
}
