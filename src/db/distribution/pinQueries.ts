import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { ObservationFilter, ObservationSummary } from '@/types/observation';
import type { Page, PageCursor } from '@/types/page';
import type { Sighting } from '@/types/sighting';

import type { Database } from '../database';
import { buildSightingCondition } from '../observations/filterConditions';
import { summaryColumns } from '../observations/observationQueries';
import { createPage, isAfterCursor, PAGE_SIZE } from '../pagination';
import { observations, sightings, taxa } from '../schema';

/** Null selects every year or every month. */
export interface Period {
  year: string | null;
  /** From 1 to 12. */
  month: number | null;
}

export const ALL_TIME: Period = { year: null, month: null };

/**
 * One pin per sighting, as JSON text that the app passes to the map page unparsed. A pin's id is
 * the sighting's rowid, which the covering index holds; it is valid until the next write.
 * Coordinates are millionths of a degree, because SQLite prints integers faster than reals.
 */
export async function getPinsJson(
  database: Database,
  filter: ObservationFilter,
  { year, month }: Period = ALL_TIME,
): Promise<string> {
  const periodPattern = `${year ?? '????'}-${month?.toString().padStart(2, '0') ?? '??'}-*`;
  const [row] = await database
    .select({
      pinsJson: sql<string>`
        '{"ids":' || json_group_array(rowid) ||
        ',"latsE6":' || json_group_array(CAST(round(lat * 1e6) AS INTEGER)) ||
        ',"lonsE6":' || json_group_array(CAST(round(lon * 1e6) AS INTEGER)) || '}'
      `,
    })
    .from(sightings)
    .where(
      and(
        buildSightingCondition(filter),
        year || month ? sql`${sightings.observedAt} GLOB ${periodPattern}` : undefined,
      ),
    );
  if (!row) throw new Error('The pin aggregate returned no row.');
  return row.pinsJson;
}

/** An observation with the newest of its sightings among some pins, and their number. */
export interface PinnedObservation
  extends
    Omit<ObservationSummary, 'lastObservedAt'>,
    Pick<Sighting, 'observedAt' | 'lat' | 'lon' | 'accuracyM'> {}

/** Newest first. */
export async function listPinnedObservations(
  database: Database,
  pinIds: readonly number[],
  cursor: PageCursor | null = null,
): Promise<Page<PinnedObservation>> {
  // With a single max(), SQLite takes the bare columns from the row that holds the maximum.
  const pinned = database
    .select({
      observationId: sightings.observationId,
      sightingCount: count().as('sighting_count'),
      observedAt: sql<string>`max(observed_at)`.as('newest_observed_at'),
      lat: sightings.lat,
      lon: sightings.lon,
      accuracyM: sightings.accuracyM,
    })
    .from(sightings)
    .where(sql`sightings.rowid IN (SELECT value FROM json_each(${JSON.stringify(pinIds)}))`)
    .groupBy(sightings.observationId)
    .as('pinned');
  const { id, commonNames, taxon, coverThumbUri } = summaryColumns;
  const { sightingCount, observedAt, lat, lon, accuracyM } = pinned;
  const items = await database
    .select({
      id,
      commonNames,
      taxon,
      coverThumbUri,
      sightingCount,
      observedAt,
      lat,
      lon,
      accuracyM,
    })
    .from(pinned)
    .innerJoin(observations, eq(observations.id, pinned.observationId))
    .leftJoin(taxa, eq(taxa.id, observations.taxonId))
    .where(isAfterCursor(observedAt, id, cursor))
    .orderBy(desc(observedAt), desc(id))
    .limit(PAGE_SIZE);
  return createPage(items, (item) => item.observedAt);
}
