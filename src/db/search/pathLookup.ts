import type { TaxonSummary } from '@/types/taxon';

import type { Database } from '../database';

interface TreeNode extends TaxonSummary {
  parentId: string | null;
}

/** Returns the taxa from the root to `taxonId`, inclusive. */
type GetPath = (taxonId: string | null) => TaxonSummary[];

/**
 * A life list needs most of the tree on every keystroke. One JSON value is several times faster
 * to read than that many rows.
 */
export async function loadPathLookup(database: Database): Promise<GetPath> {
  const [row] = await database.execute(`
    SELECT json_group_array(json_object(
      'id', id, 'parentId', parent_id, 'name', name, 'rank', rank, 'commonNames', json(common_names)
    )) FROM taxa
  `);
  const nodes = JSON.parse(String(row?.[0])) as TreeNode[];
  const nodesById = new Map<string | null, TreeNode>(nodes.map((node) => [node.id, node]));

  return function getPath(taxonId): TaxonSummary[] {
    const node = nodesById.get(taxonId);
    return node ? [...getPath(node.parentId), node] : [];
  };
}
