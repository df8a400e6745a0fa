import { sql } from 'drizzle-orm';

import { sortByDisplayName } from '@/core/taxonomy/sortByDisplayName';
import type { ObservationFilter } from '@/types/observation';
import type { Language } from '@/types/settings';
import type { Taxon, TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { countObservations, type ObservationCounts } from '../observations/observationQueries';
import { taxa } from '../schema';
import { getTaxonPath, isChildOf, taxonSummaryColumns } from '../taxa/taxonQueries';

interface SubtreeSummary extends ObservationCounts {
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

const EMPTY_SUMMARY: SubtreeSummary = { observationCount: 0, speciesCount: 0, coverThumbUri: null };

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
  const counts = [ownCounts, ...summaries.values()];
  return {
    path,
    children,
    ownFilter,
    ownObservationCount: ownCounts.observationCount,
    observationCount: counts.reduce((sum, { observationCount }) => sum + observationCount, 0),
    speciesCount: counts.reduce((sum, { speciesCount }) => sum + speciesCount, 0),
  };
}

async function summarizeChildSubtrees(
  database: Database,
  parentId: string | null,
): Promise<Map<string, SubtreeSummary>> {
  // SQLite takes the bare column `thumb_uri` from the row that has the maximum.
  const rows = await database.values<[string, number, number, string | null]>(sql`
    WITH RECURSIVE subtree(child_id, id, rank) AS (
      SELECT id, id, rank FROM taxa WHERE ${isChildOf(parentId)}
      UNION ALL
      SELECT subtree.child_id, taxa.id, taxa.rank FROM subtree JOIN taxa ON taxa.parent_id = subtree.id
    ),
    recorded AS (
      SELECT
        child_id,
        rank,
        (SELECT count(*) FROM observations WHERE taxon_id = subtree.id) AS observation_count,
        (
          SELECT id FROM observations
          WHERE taxon_id = subtree.id AND EXISTS (SELECT 1 FROM media WHERE observation_id = observations.id)
          ORDER BY last_observed_at DESC LIMIT 1
        ) AS cover_observation_id
      FROM subtree
      WHERE EXISTS (SELECT 1 FROM observations WHERE taxon_id = subtree.id)
    )
    SELECT child_id, sum(observation_count), sum(rank = 'species'), thumb_uri, max(last_observed_at)
    FROM recorded
    LEFT JOIN observations ON observations.id = cover_observation_id
    LEFT JOIN media ON media.observation_id = observations.id AND media.sort_index = 0
    GROUP BY child_id
  `);
  return new Map(
    rows.map(([childId, observationCount, speciesCount, coverThumbUri]) => [
      childId,
      { observationCount, speciesCount, coverThumbUri },
    ]),
  );
}
