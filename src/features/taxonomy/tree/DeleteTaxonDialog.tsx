import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ConfirmDialog, type DialogAction } from '@/components/overlay/ConfirmDialog';
import { QueryContent } from '@/components/QueryContent';
import type { Translate } from '@/core/i18n/createTranslator';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { TaxonContents } from '@/db/taxa/taxonContents';
import { deleteTaxon } from '@/db/taxa/treeEdits';
import type { TreeNode } from '@/db/taxa/treeNodes';

import { describeViolation } from '../describeViolation';
import { useTaxonContents } from './useTaxonContents';
import type { NodeEditProps } from './useTreeEdit';

export function DeleteTaxonDialog({ node, treeEdit, onClose }: NodeEditProps): ReactNode {
  const { t } = useTranslation();
  const contents = useTaxonContents(node.id);
  const isEmpty = contents.data?.isEmpty;
  const canDelete = contents.isSuccess && (isEmpty || node.parent !== null);

  const deleteAction: DialogAction = {
    label: t(isEmpty ? 'common.delete' : 'taxonomy.tree.moveAndDelete'),
    variant: 'destructive',
    loading: treeEdit.isPending,
    onPress: () =>
      treeEdit.runEdit({
        applyEdit: (database, options) => deleteTaxon(database, node.id, options),
        successMessage: t('taxonomy.tree.deleted', { name: node.name }),
      }),
  };

  return (
    <ConfirmDialog
      visible={!treeEdit.violation}
      title={t('taxonomy.tree.deleteTitle', { name: node.name })}
      actions={canDelete ? [deleteAction] : []}
      onClose={onClose}
    >
      <QueryContent query={contents}>
        {(data) => <AppText color="onSurfaceVariant">{describeDeletion(node, data, t)}</AppText>}
      </QueryContent>
    </ConfirmDialog>
  );
}

function describeDeletion(node: TreeNode, contents: TaxonContents, t: Translate): string {
  const { isEmpty, childCount, childRank, observationCount } = contents;
  if (isEmpty) return t('taxonomy.tree.deleteEmpty');
  if (!node.parent) return describeViolation({ kind: 'rootNotEmpty', taxon: node }, t);

  const counts = [
    childCount > 0 && t(`taxonomy.rankCount.${childRank}`, { count: childCount }),
    observationCount > 0 && t('common.observationCount', { count: observationCount }),
  ];
  return t('taxonomy.tree.deleteContents', {
    parentName: node.parent.name,
    contents: counts.filter(Boolean).join(', '),
  });
}
