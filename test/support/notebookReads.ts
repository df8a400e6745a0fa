import type { Database } from '@/db/database';
import { listDraftRows } from '@/db/drafts/draftRows';
import { getObservation, listObservations } from '@/db/observations/observationQueries';
import { listSightings } from '@/db/sightings/sightingQueries';
import { parseDraftRow } from '@/features/observation/draft/draftStorage';

/** Every observation with its media and sightings, newest first. */
export async function readObservations(database: Database) {
  const { items } = await listObservations(database, {});
  return Promise.all(
    items.map(async ({ id }) => ({
      ...(await getObservation(database, id))!,
      sightings: (await listSightings(database, id)).items,
    })),
  );
}

export async function readDrafts(database: Database) {
  return (await listDraftRows(database)).map((row) => parseDraftRow(row)!);
}
