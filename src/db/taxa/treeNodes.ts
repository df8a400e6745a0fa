import { or } from 'drizzle-orm';

import { groupByKey } from '@/core/collections/groupByKey';
import type { TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { taxa } from '../schema';
import { hasChildrenColumn } from './derivedColumns';
import { isChildOf, taxonSummaryColumns } from './taxonQueries';

export interface TreeNode extends TaxonSummary {
  parent: TaxonSummary | null;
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

  function flattenChildren(parent: TaxonSummary | null, depth: number): TreeNode[] {
    return (rowsByParent.get(parent?.id ?? null) ?? []).flatMap((row) => [
      { ...row, parent, depth, isExpanded: rowsByParent.has(row.id) },
      ...flattenChildren(row, depth + 1),
    ]);
  }

  return flattenChildren(null, 0);
}
