import { count, countDistinct } from 'drizzle-orm';

import type { ObservationFilter } from '@/types/observation';

import type { Database } from '../database';
import { buildSightingCondition } from '../observations/filterConditions';
import { sightings } from '../schema';

export interface ResultCounts {
  observationCount: number;
  /** Only the sightings in the filter's date range. */
  sightingCount: number;
}

/** Reads both counts in one pass over the sighting index. */
export async function countResults(
  database: Database,
  filter: ObservationFilter,
): Promise<ResultCounts> {
  const [counts] = await database
    .select({ observationCount: countDistinct(sightings.observationId), sightingCount: count() })
    .from(sightings)
    .where(buildSightingCondition(filter));
  return counts ?? { observationCount: 0, sightingCount: 0 };
}
