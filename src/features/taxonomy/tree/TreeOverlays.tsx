import type { ReactNode } from 'react';

import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { suggestChildRank } from '@/core/taxonomy/treeRules';
import type { TreeNode } from '@/db/taxa/treeNodes';

import { DeleteTaxonDialog } from './DeleteTaxonDialog';
import { MoveTaxonPicker } from './MoveTaxonPicker';
import { RenameTaxonSheet } from './RenameTaxonSheet';
import { type NodeAction, TreeNodeMenu } from './TreeNodeMenu';
import { useTreeEdit } from './useTreeEdit';
import { ViolationDialog } from './ViolationDialog';
import { AddTaxonSheet } from '../form/AddTaxonSheet';
import { ExistingTaxonPicker } from '../picker/ExistingTaxonPicker';

export type TreeOverlay =
  { kind: 'find' | 'addRoot'; node?: undefined } | { kind: 'menu' | NodeAction; node: TreeNode };

interface TreeOverlaysProps {
  overlay: TreeOverlay | null;
  onChangeOverlay: (overlay: TreeOverlay | null) => void;
  onRevealTaxon: (taxonId: string | null) => void;
}

export function TreeOverlays({
  overlay,
  onChangeOverlay,
  onRevealTaxon,
}: TreeOverlaysProps): ReactNode {
  const { t } = useTranslation();
  const { showSaved } = useSaveFeedback();

  function closeOverlay(): void {
    onChangeOverlay(null);
  }

  function finishEdit(taxonId: string | null): void {
    closeOverlay();
    onRevealTaxon(taxonId);
  }

  const treeEdit = useTreeEdit(finishEdit);
  const editProps = { treeEdit, onClose: closeOverlay };

  return (
    <>
      <ExistingTaxonPicker
        visible={overlay?.kind === 'find'}
        title={t('taxonomy.tree.find')}
        value={null}
        onChange={(taxon) => onRevealTaxon(taxon?.id ?? null)}
        onClose={closeOverlay}
      />
      {overlay?.kind === 'menu' && (
        <TreeNodeMenu
          node={overlay.node}
          onSelect={(kind) => onChangeOverlay({ kind, node: overlay.node })}
          onClose={closeOverlay}
        />
      )}
      {(overlay?.kind === 'addRoot' || overlay?.kind === 'addChild') && (
        <AddTaxonSheet
          initialParentId={overlay.node?.id ?? null}
          initialRank={overlay.node ? suggestChildRank(overlay.node.rank) : 'kingdom'}
          submitLabel={t('common.add')}
          onAdded={({ id, name }) => {
            showSaved(t('taxonomy.tree.added', { name }));
            finishEdit(id);
          }}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'rename' && <RenameTaxonSheet node={overlay.node} {...editProps} />}
      {overlay?.kind === 'move' && <MoveTaxonPicker node={overlay.node} {...editProps} />}
      {overlay?.kind === 'delete' && <DeleteTaxonDialog node={overlay.node} {...editProps} />}
      <ViolationDialog treeEdit={treeEdit} />
    </>
  );
}
