import { and, between, desc, eq, max, type SQL, sql } from 'drizzle-orm';

import type { ObservationSummary } from '@/types/observation';
import type { Position } from '@/types/position';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { observations, sightings, taxa } from '../schema';
import { summaryColumns } from './observationQueries';

const MAX_ITEM_COUNT = 4;
/** Below `MAX_ITEM_COUNT`, so that the most recent observation is always listed. */
const MAX_NEARBY_COUNT = 3;
const NEARBY_RANGE_M = 1000;
/** Differences below this distance are GPS noise, so recency decides the order. */
const SAME_SITE_RADIUS_M = 50;
const METRES_PER_LAT_DEGREE = 111_195;

export interface SeenAgainItem extends ObservationSummary {
  /** Of the sighting nearest to `origin`; of the latest sighting when `origin` is null. */
  position: Position;
}

/** The observations nearest to `origin`, then the most recent. `origin` does not affect the count. */
export async function listSeenAgain(
  database: Database,
  origin: Position | null,
): Promise<SeenAgainItem[]> {
  const nearbyIds = origin ? await listNearbyIds(database, origin) : [];
  const recentIds = await listRecentIds(database);
  const ids = [...new Set([...nearbyIds, ...recentIds])].slice(0, MAX_ITEM_COUNT);

  const sightingOrder = origin ? buildSquaredDistance(origin) : sql`observed_at DESC`;
  const items = await database
    .select({
      ...summaryColumns,
      position: sql`(
        SELECT json_object('lat', lat, 'lon', lon) FROM sightings
        WHERE observation_id = observations.id ORDER BY ${sightingOrder} LIMIT 1
      )`.mapWith((json: string) => JSON.parse(json) as Position),
    })
    .from(observations)
    .leftJoin(taxa, eq(taxa.id, observations.taxonId))
    .where(isInList(observations.id, ids));
  return items.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

async function listRecentIds(database: Database): Promise<string[]> {
  const rows = await database
    .select({ id: observations.id })
    .from(observations)
    .orderBy(desc(observations.lastObservedAt), desc(observations.id))
    .limit(MAX_ITEM_COUNT);
  return rows.map(({ id }) => id);
}

async function listNearbyIds(database: Database, origin: Position): Promise<string[]> {
  const latRange = NEARBY_RANGE_M / METRES_PER_LAT_DEGREE;
  const lonRange = NEARBY_RANGE_M / getMetresPerLonDegree(origin);
  const rows = await database
    .select({ id: sightings.observationId })
    .from(sightings)
    .where(
      and(
        between(sightings.lat, origin.lat - latRange, origin.lat + latRange),
        between(sightings.lon, origin.lon - lonRange, origin.lon + lonRange),
      ),
    )
    .groupBy(sightings.observationId)
    .orderBy(
      sql`max(min(${buildSquaredDistance(origin)}), ${SAME_SITE_RADIUS_M ** 2})`,
      desc(max(sightings.observedAt)),
    )
    .limit(MAX_NEARBY_COUNT);
  return rows.map(({ id }) => id);
}

/** In square metres, by the equirectangular approximation, which needs no SQL math functions. */
function buildSquaredDistance(origin: Position): SQL {
  const northOffsetM = sql`((lat - ${origin.lat}) * ${METRES_PER_LAT_DEGREE})`;
  const eastOffsetM = sql`((lon - ${origin.lon}) * ${getMetresPerLonDegree(origin)})`;
  return sql`${northOffsetM} * ${northOffsetM} + ${eastOffsetM} * ${eastOffsetM}`;
}

function getMetresPerLonDegree({ lat }: Position): number {
  return METRES_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}
