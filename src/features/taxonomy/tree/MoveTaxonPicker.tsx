import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { moveTaxon } from '@/db/taxa/treeEdits';

import type { NodeEditProps } from './useTreeEdit';
import { ParentPicker } from '../picker/ParentPicker';

export function MoveTaxonPicker({ node, treeEdit, onClose }: NodeEditProps): ReactNode {
  const { t } = useTranslation();
  const currentParentId = node.parent?.id ?? null;

  function moveToParent(parentId: string | null): void {
    if (parentId === currentParentId) return;
    treeEdit.runEdit({
      applyEdit: (database, options) => moveTaxon(database, node.id, parentId, options),
      successMessage: t('taxonomy.tree.moved', { name: node.name }),
    });
  }

  return (
    <ParentPicker
      visible
      title={t('taxonomy.tree.moveTitle', { name: node.name })}
      value={currentParentId}
      onChange={(parent) => moveToParent(parent?.id ?? null)}
      onClose={onClose}
    />
  );
}
