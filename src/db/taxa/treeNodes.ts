import { count, eq, or } from 'drizzle-orm';

import { groupByKey } from '@/core/collections/groupByKey';
import type { Rank, TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { observations, taxa } from '../schema';
import { hasChildrenColumn, isChildOf, taxonSummaryColumns } from './taxonQueries';

export interface TreeNode extends TaxonSummary {
  depth: number;
  hasChildren: boolean;
  isExpanded: boolean;
}

/** Lists the visible rows of an outline in which `expandedIds` are open, in depth-first order. */
export async function listTreeNodes(
  database: Database,
  expandedIds: readonly string[],
): Promise<TreeNode[]> {
  const rows = await database
    .select({ ...taxonSummaryColumns, parentId: taxa.parentId, hasChildren: hasChildrenColumn })
    .from(taxa)
    .where(or(isChildOf(null), isInList(taxa.parentId, expandedIds)))
    .orderBy(taxa.nameKey);
  const rowsByParent = groupByKey(rows, (row) => row.parentId);

  function flattenChildren(parentId: string | null, depth: number): TreeNode[] {
    return (rowsByParent.get(parentId) ?? []).flatMap((row) => [
      { ...row, depth, isExpanded: rowsByParent.has(row.id) },
      ...flattenChildren(row.id, depth + 1),
    ]);
  }

  return flattenChildren(null, 0);
}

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
  const [observationTotal] = await database
    .select({ count: count() })
    .from(observations)
    .where(eq(observations.taxonId, taxonId));

  const childCount = rankGroups.reduce((sum, group) => sum + group.childCount, 0);
  const sharedRank = rankGroups.length === 1 ? rankGroups[0]?.rank : undefined;
  const observationCount = observationTotal?.count ?? 0;
  return {
    childCount,
    childRank: sharedRank ?? 'other',
    observationCount,
    isEmpty: childCount + observationCount === 0,
  };
}
