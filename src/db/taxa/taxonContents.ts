import { count } from 'drizzle-orm';

import type { Rank } from '@/types/taxon';

import type { Database } from '../database';
import { countObservations } from '../observations/observationQueries';
import { taxa } from '../schema';
import { isChildOf } from './taxonQueries';

/** What a taxon holds directly, without the contents of its children. */
export interface TaxonContents {
  childCount: number;
  /** The rank that all children share, or `other`. */
  childRank: Rank;
  observationCount: number;
  isEmpty: boolean;
}

export async function getTaxonContents(
  database: Database,
  taxonId: string,
): Promise<TaxonContents> {
  const rankGroups = await database
    .select({ rank: taxa.rank, childCount: count() })
    .from(taxa)
    .where(isChildOf(taxonId))
    .groupBy(taxa.rank);
  const { observationCount } = await countObservations(database, { exactTaxonId: taxonId });

  const childCount = rankGroups.reduce((sum, group) => sum + group.childCount, 0);
  const sharedRank = rankGroups.length === 1 ? rankGroups[0]?.rank : undefined;
  return {
    childCount,
    childRank: sharedRank ?? 'other',
    observationCount,
    isEmpty: childCount + observationCount === 0,
  };
}
