import { desc, eq, isNotNull, max, type SQL, sql } from 'drizzle-orm';

import { sortByDisplayName } from '@/core/taxonomy/sortByDisplayName';
import type { Language } from '@/types/settings';
import type { Rank, TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { observations, taxa } from '../schema';
import { hasChildrenColumn, isChildOf, taxonSummaryColumns } from './taxonQueries';

/** Bounds the cost of `listRecentTaxa` in a large notebook. */
const RECENT_OBSERVATION_COUNT = 200;

export interface TaxonListItem extends TaxonSummary {
  /** The names from the root to this taxon, inclusive. */
  pathNames: string[];
  hasChildren: boolean;
  /** Sightings of this taxon itself, without those of its descendants. */
  sightingCount: number;
  coverThumbUri: string | null;
}

const listItemColumns = {
  ...taxonSummaryColumns,
  hasChildren: hasChildrenColumn,
  pathNames: sql`(
    WITH RECURSIVE path(name, parent_id) AS (
      SELECT taxa.name, taxa.parent_id
      UNION ALL
      SELECT parent.name, parent.parent_id FROM path JOIN taxa AS parent ON parent.id = path.parent_id
    )
    SELECT json_group_array(name) FROM path
  )`.mapWith((json: string) => (JSON.parse(json) as string[]).reverse()),
  sightingCount: sql<number>`(
    SELECT count(*) FROM observations JOIN sightings ON sightings.observation_id = observations.id
    WHERE observations.taxon_id = taxa.id
  )`,
  coverThumbUri: sql<string | null>`(
    SELECT thumb_uri FROM observations JOIN media ON media.observation_id = observations.id
    WHERE observations.taxon_id = taxa.id
    ORDER BY observations.last_observed_at DESC, media.sort_index LIMIT 1
  )`,
};

export async function selectTaxonListItems(
  database: Database,
  condition: SQL,
  order: SQL[] = [],
): Promise<TaxonListItem[]> {
  return database
    .select(listItemColumns)
    .from(taxa)
    .where(condition)
    .orderBy(...order);
}

/** Recorded taxa first, then by display name. */
export async function listChildTaxa(
  database: Database,
  parentId: string | null,
  language: Language,
): Promise<TaxonListItem[]> {
  const items = await selectTaxonListItems(database, isChildOf(parentId));
  const children = sortByDisplayName(items, language);
  return [
    ...children.filter((child) => child.sightingCount > 0),
    ...children.filter((child) => child.sightingCount === 0),
  ];
}

export interface RecentTaxaOptions {
  limit: number;
  rank?: Rank;
}

/** Most recently sighted first. */
export async function listRecentTaxa(
  database: Database,
  { limit, rank }: RecentTaxaOptions,
): Promise<TaxonSummary[]> {
  const recent = database
    .select({ taxonId: observations.taxonId, lastObservedAt: observations.lastObservedAt })
    .from(observations)
    .where(isNotNull(observations.taxonId))
    .orderBy(desc(observations.lastObservedAt))
    .limit(RECENT_OBSERVATION_COUNT)
    .as('recent');
  return database
    .select(taxonSummaryColumns)
    .from(recent)
    .innerJoin(taxa, eq(taxa.id, recent.taxonId))
    .where(rank && eq(taxa.rank, rank))
    .groupBy(recent.taxonId)
    .orderBy(desc(max(recent.lastObservedAt)))
    .limit(limit);
}
