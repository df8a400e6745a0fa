import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { QueryContent } from '@/components/QueryContent';
import type { TreeNode } from '@/db/taxa/treeNodes';

import { TaxonList } from '../TaxonList';
import { TreeRow } from './TreeRow';
import type { TreeExpansion } from './useTreeExpansion';

interface TreeOutlineProps {
  expansion: TreeExpansion;
  emptyState: ReactNode;
  onOpenMenu: (node: TreeNode) => void;
}

export function TreeOutline({ expansion, emptyState, onOpenMenu }: TreeOutlineProps): ReactNode {
  const { nodes, revealedId, toggleNode } = expansion;
  const listRef = useRef<FlashListRef<TreeNode>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const revealedIndex = nodes.data?.findIndex((node) => node.id === revealedId) ?? -1;

  useEffect(() => {
    if (!isListLoaded || revealedIndex === -1) return;
    void listRef.current?.scrollToIndex({ index: revealedIndex, viewPosition: 0.3 });
  }, [isListLoaded, revealedIndex]);

  function renderRow(node: TreeNode): ReactNode {
    return (
      <TreeRow
        node={node}
        isHighlighted={node.id === revealedId}
        onToggle={() => toggleNode(node)}
        onOpenMenu={() => onOpenMenu(node)}
      />
    );
  }

  if (nodes.data?.length === 0) return emptyState;
  return (
    <QueryContent query={nodes}>
      {(taxa) => (
        <TaxonList
          ref={listRef}
          taxa={taxa}
          renderRow={renderRow}
          onLoad={() => setIsListLoaded(true)}
        />
      )}
    </QueryContent>
  );
}
