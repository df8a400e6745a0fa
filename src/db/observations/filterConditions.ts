import { and, eq, gte, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { getSearchTerms } from '@/core/text/searchKey';
import type { ObservationFilter } from '@/types/observation';

import { observations, sightings } from '../schema';
import { isInSubtree } from '../taxa/subtree';

/** Condition on `observations`. With a date range, any one sighting in the range is a match. */
export function buildObservationCondition(filter: ObservationFilter): SQL | undefined {
  const dateCondition = buildDateCondition(filter);
  return and(
    buildLastSightingCondition(filter),
    buildIdentityCondition(filter),
    dateCondition &&
      sql`EXISTS (SELECT 1 FROM sightings WHERE sightings.observation_id = observations.id AND ${dateCondition})`,
  );
}

/** Condition on `sightings`: those of the matching observations that are in the date range. */
export function buildSightingCondition(filter: ObservationFilter): SQL | undefined {
  const identityCondition = buildIdentityCondition(filter);
  return and(
    identityCondition &&
      sql`${sightings.observationId} IN (SELECT observations.id FROM observations WHERE ${identityCondition})`,
    buildDateCondition(filter),
  );
}

/** Condition on `observations` for every part of `filter` except its dates. */
export function buildIdentityCondition(filter: ObservationFilter): SQL | undefined {
  return and(
    filter.observationId ? eq(observations.id, filter.observationId) : undefined,
    filter.taxonId ? isInSubtree(observations.taxonId, filter.taxonId) : undefined,
    filter.exactTaxonId ? eq(observations.taxonId, filter.exactTaxonId) : undefined,
    filter.isUnidentified ? isNull(observations.taxonId) : undefined,
    ...getSearchTerms(filter.text ?? '').map(buildTermCondition),
  );
}

/** Condition on `sightings` for the dates of `filter`. */
export function buildDateCondition({ fromDate, toDate }: ObservationFilter): SQL | undefined {
  return and(
    fromDate ? gte(sightings.observedAt, fromDate) : undefined,
    toDate ? lte(sightings.observedAt, `${toDate}T23:59:59`) : undefined,
  );
}

/** Condition on `observations` that `fromDate` implies. It skips rows without reading sightings. */
export function buildLastSightingCondition({ fromDate }: ObservationFilter): SQL | undefined {
  return fromDate ? gte(observations.lastObservedAt, fromDate) : undefined;
}

function buildTermCondition(term: string): SQL {
  // Unlike LIKE, instr has no wildcards to escape. `taxon_id` is tested first because an index
  // holds it, whereas `search_key` needs the table row.
  return sql`(
    observations.taxon_id IN (SELECT named.id FROM taxa AS named WHERE instr(named.search_key, ${term}) > 0)
    OR instr(observations.search_key, ${term}) > 0
  )`;
}
