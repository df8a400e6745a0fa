import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listSightings } from '@/db/sightings/sightingQueries';
import type { Sighting } from '@/types/sighting';

/** The sighting before `sighting`, or the latest one when adding. */
export function usePreviousSighting(
  observationId: string,
  sighting: Sighting | undefined,
): Sighting | null {
  const cursor = sighting ? { time: sighting.observedAt, id: sighting.id } : null;
  const { data: page } = useDatabaseQuery(
    ['previousSightings', observationId, cursor],
    (database) => listSightings(database, observationId, cursor),
  );
  return page?.items[0] ?? null;
}
