import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { getTaxonPath } from '@/db/taxa/taxonQueries';
import { listTreeNodes, type TreeNode } from '@/db/taxa/treeNodes';

export interface TreeExpansion {
  nodes: UseQueryResult<TreeNode[]>;
  /** This taxon's whole path is expanded, until the next toggle. */
  revealedId: string | null;
  revealTaxon: (taxonId: string | null) => void;
  toggleNode: (node: TreeNode) => void;
}

export function useTreeExpansion(initialTaxonId: string | null): TreeExpansion {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [revealedId, setRevealedId] = useState(initialTaxonId);
  const nodes = useDatabaseQuery(
    ['taxa', 'tree', expandedIds, revealedId],
    async (database) => {
      const revealedPath = await getTaxonPath(database, revealedId);
      return listTreeNodes(database, [...expandedIds, ...revealedPath.map(({ id }) => id)]);
    },
    { keepsPreviousData: true },
  );
  const openIds = (nodes.data ?? []).filter((node) => node.isExpanded).map(({ id }) => id);

  return {
    nodes,
    revealedId,
    revealTaxon: (taxonId) => {
      setExpandedIds(openIds);
      setRevealedId(taxonId);
    },
    toggleNode: ({ id, isExpanded }) => {
      setExpandedIds(isExpanded ? openIds.filter((openId) => openId !== id) : [...openIds, id]);
      setRevealedId(null);
    },
  };
}
