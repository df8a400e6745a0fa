import { and, count, eq, sql } from 'drizzle-orm';

import type { ObservationFilter } from '@/types/observation';
import type { TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import {
  buildDateCondition,
  buildIdentityCondition,
  buildLastSightingCondition,
} from '../observations/filterConditions';
import { observations, sightings } from '../schema';
import { loadPathLookup } from './pathLookup';
import { coverThumbUriColumn, speciesIdColumn } from '../taxa/derivedColumns';

export interface TaxonTotals {
  /** From the root to the taxon, inclusive. Empty for the observations without a taxon. */
  path: TaxonSummary[];
  sightingCount: number;
  firstObservedAt: string;
  lastObservedAt: string;
  /** Null when the sightings belong to several observations. */
  soleObservationId: string | null;
  coverThumbUri: string | null;
}

const totalColumns = {
  taxonId: sql<string | null>`(
    SELECT coalesce(${speciesIdColumn}, taxa.id) FROM taxa WHERE taxa.id = observations.taxon_id
  )`,
  sightingCount: count(),
  firstObservedAt: sql<string>`min(sightings.observed_at)`,
  lastObservedAt: sql<string>`max(sightings.observed_at)`,
  soleObservationId: sql<string | null>`
    CASE WHEN min(observations.rowid) = max(observations.rowid) THEN observations.id END
  `,
  coverThumbUri: sql<string | null>`(
    SELECT ${coverThumbUriColumn} FROM taxa WHERE taxa.id = observations.taxon_id
  )`,
};

/**
 * Sums the sightings that match `filter` for each recorded taxon. The totals of a subspecies have
 * the path of its species, so several items can share a path.
 */
export async function listTaxonTotals(
  database: Database,
  filter: ObservationFilter,
): Promise<TaxonTotals[]> {
  const rows = await database
    .select(totalColumns)
    .from(observations)
    .innerJoin(sightings, eq(sightings.observationId, observations.id))
    .where(
      and(
        buildLastSightingCondition(filter),
        buildIdentityCondition(filter),
        buildDateCondition(filter),
      ),
    )
    .groupBy(observations.taxonId);
  const getPath = await loadPathLookup(database);
  return rows.map(({ taxonId, ...totals }) => ({ ...totals, path: getPath(taxonId) }));
}
