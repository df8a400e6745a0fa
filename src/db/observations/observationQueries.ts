import { and, count, countDistinct, desc, eq, sql } from 'drizzle-orm';

import type { ObservationDetail, ObservationFilter, ObservationSummary } from '@/types/observation';
import type { Page, PageCursor } from '@/types/page';

import type { Database } from '../database';
import { createPage, isAfterCursor, PAGE_SIZE } from '../pagination';
import { observations, taxa } from '../schema';
import { buildObservationCondition } from './filterConditions';
import { listMedia } from './observationMedia';
import { speciesIdColumn } from '../taxa/derivedColumns';
import { taxonSummaryColumns } from '../taxa/taxonQueries';

/** Select these from `observations` left-joined with `taxa`. */
export const summaryColumns = {
  id: observations.id,
  commonNames: observations.commonNames,
  lastObservedAt: observations.lastObservedAt,
  taxon: taxonSummaryColumns,
  sightingCount: sql<number>`(SELECT count(*) FROM sightings WHERE observation_id = observations.id)`,
  coverThumbUri: sql<string | null>`(
    SELECT thumb_uri FROM media WHERE observation_id = observations.id ORDER BY sort_index LIMIT 1
  )`,
};

/** Newest last sighting first. */
export async function listObservations(
  database: Database,
  filter: ObservationFilter,
  cursor: PageCursor | null = null,
): Promise<Page<ObservationSummary>> {
  const items = await database
    .select(summaryColumns)
    .from(observations)
    .leftJoin(taxa, eq(taxa.id, observations.taxonId))
    .where(
      and(
        buildObservationCondition(filter),
        isAfterCursor(observations.lastObservedAt, observations.id, cursor),
      ),
    )
    .orderBy(desc(observations.lastObservedAt), desc(observations.id))
    .limit(PAGE_SIZE);
  return createPage(items, (item) => item.lastObservedAt);
}

export async function getObservation(
  database: Database,
  observationId: string,
): Promise<ObservationDetail | null> {
  const [observation] = await database
    .select({
      ...summaryColumns,
      taxonId: observations.taxonId,
      notesMd: observations.notesMd,
      createdAt: observations.createdAt,
      updatedAt: observations.updatedAt,
      firstObservedAt: sql<string>`(SELECT min(observed_at) FROM sightings WHERE observation_id = observations.id)`,
    })
    .from(observations)
    .leftJoin(taxa, eq(taxa.id, observations.taxonId))
    .where(eq(observations.id, observationId));
  if (!observation) return null;
  return { ...observation, media: await listMedia(database, observationId) };
}

export interface ObservationCounts {
  observationCount: number;
  speciesCount: number;
}

export async function countObservations(
  database: Database,
  filter: ObservationFilter,
): Promise<ObservationCounts> {
  const countsByTaxon = database
    .select({ taxonId: observations.taxonId, observationCount: count().as('observation_count') })
    .from(observations)
    .where(buildObservationCondition(filter))
    .groupBy(observations.taxonId)
    .as('counts_by_taxon');
  const [counts] = await database
    .select({
      observationCount: sql<number>`coalesce(sum(${countsByTaxon.observationCount}), 0)`,
      speciesCount: countDistinct(speciesIdColumn),
    })
    .from(countsByTaxon)
    .leftJoin(taxa, eq(taxa.id, countsByTaxon.taxonId));
  return counts ?? { observationCount: 0, speciesCount: 0 };
}
