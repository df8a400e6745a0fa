import { desc, eq, isNotNull, max, type SQL, sql } from 'drizzle-orm';

import { sortByDisplayName } from '@/core/taxonomy/sortByDisplayName';
import type { Language } from '@/types/settings';
import type { Rank, TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { observations, taxa } from '../schema';
import { coverThumbUriColumn, hasChildrenColumn, pathNamesColumn } from './derivedColumns';
import { isChildOf, taxonSummaryColumns } from './taxonQueries';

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
  pathNames: pathNamesColumn,
  sightingCount: sql<number>`(
    SELECT count(*) FROM observations JOIN sightings ON sightings.observation_id = observations.id
    WHERE observations.taxon_id = taxa.id
  )`,
  coverThumbUri: coverThumbUriColumn,
};

export async function selectTaxonListItems(
  database: Database,
  condition: SQL,
): Promise<TaxonListItem[]> {
  return database.select(listItemColumns).from(taxa).where(condition);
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
