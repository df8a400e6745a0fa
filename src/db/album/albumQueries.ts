import { sql } from 'drizzle-orm';

import { sortByDisplayName } from '@/core/taxonomy/sortByDisplayName';
import type { ObservationFilter } from '@/types/observation';
import type { Language } from '@/types/settings';
import type { Taxon, TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { countObservations, type ObservationCounts } from '../observations/observationQueries';
import { taxa } from '../schema';
import { coverThumbUriColumn } from '../taxa/derivedColumns';
import { getTaxonPath, isChildOf, taxonSummaryColumns } from '../taxa/taxonQueries';

interface SubtreeSummary {
  observationCount: number;
  /** From the most recently sighted observation that has media. */
  coverThumbUri: string | null;
}

export type AlbumChild = TaxonSummary & SubtreeSummary;

/** The counts cover the node's whole subtree. */
export interface AlbumNode extends ObservationCounts {
  /** From the root to the node's taxon. Empty at the top level. */
  path: Taxon[];
  /** Selects the observations of the taxon itself or, at the top level, those without a taxon. */
  ownFilter: ObservationFilter;
  ownObservationCount: number;
  children: AlbumChild[];
}

const EMPTY_SUMMARY: SubtreeSummary = { observationCount: 0, coverThumbUri: null };

/** A null `taxonId` selects the top level. Returns null when the taxon does not exist. */
export async function getAlbumNode(
  database: Database,
  taxonId: string | null,
  language: Language,
): Promise<AlbumNode | null> {
  const path = await getTaxonPath(database, taxonId);
  if (taxonId !== null && path.length === 0) return null;

  const summaries = await summarizeChildSubtrees(database, taxonId);
  const childTaxa = await database.select(taxonSummaryColumns).from(taxa).where(isChildOf(taxonId));
  const children = sortByDisplayName(childTaxa, language).map((child) => ({
    ...child,
    ...(summaries.get(child.id) ?? EMPTY_SUMMARY),
  }));

  const ownFilter = taxonId === null ? { isUnidentified: true } : { exactTaxonId: taxonId };
  const ownCounts = await countObservations(database, ownFilter);
  const subtreeCounts = await countObservations(database, taxonId === null ? {} : { taxonId });
  return {
    ...subtreeCounts,
    path,
    children,
    ownFilter,
    ownObservationCount: ownCounts.observationCount,
  };
}

async function summarizeChildSubtrees(
  database: Database,
  parentId: string | null,
): Promise<Map<string, SubtreeSummary>> {
  // SQLite takes the bare column `cover_taxon_id` from the row that has the maximum.
  const rows = await database.values<[string, number, string | null]>(sql`
    WITH RECURSIVE subtree(child_id, id) AS (
      SELECT id, id FROM taxa WHERE ${isChildOf(parentId)}
      UNION ALL
      SELECT subtree.child_id, taxa.id FROM subtree JOIN taxa ON taxa.parent_id = subtree.id
    ),
    summaries AS (
      SELECT
        child_id,
        sum((SELECT count(*) FROM observations WHERE taxon_id = subtree.id)) AS observation_count,
        subtree.id AS cover_taxon_id,
        max((
          SELECT last_observed_at FROM observations JOIN media ON observation_id = observations.id
          WHERE taxon_id = subtree.id ORDER BY last_observed_at DESC LIMIT 1
        ))
      FROM subtree
      GROUP BY child_id
    )
    SELECT child_id, observation_count, ${coverThumbUriColumn}
    FROM summaries JOIN taxa ON taxa.id = cover_taxon_id
  `);
  return new Map(
    rows.map(([childId, observationCount, coverThumbUri]) => [
      childId,
      { observationCount, coverThumbUri },
    ]),
  );
}
