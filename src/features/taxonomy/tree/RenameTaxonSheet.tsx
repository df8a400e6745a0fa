import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { updateTaxon } from '@/db/taxa/treeEdits';

import type { NodeEditProps } from './useTreeEdit';
import { TaxonFormSheet } from '../form/TaxonFormSheet';
import { useTaxonForm } from '../form/useTaxonForm';

export function RenameTaxonSheet({ node, treeEdit, onClose }: NodeEditProps): ReactNode {
  const { t } = useTranslation();
  const form = useTaxonForm(node);

  return (
    <TaxonFormSheet
      form={form}
      title={t('taxonomy.tree.rename')}
      submitLabel={t('common.save')}
      isSaving={treeEdit.isPending}
      onSubmit={(fields) =>
        treeEdit.runEdit({
          applyEdit: (database, options) => updateTaxon(database, node.id, fields, options),
          successMessage: t('taxonomy.tree.saved', { name: fields.name }),
        })
      }
      onClose={onClose}
    />
  );
}
