import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { suggestRank } from '@/core/taxonomy/lineage';
import { TreeRuleError } from '@/core/taxonomy/treeRules';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { addTaxonWithGenus } from '@/db/taxa/lineages';
import { addTaxon, type TaxonFields } from '@/db/taxa/treeEdits';
import type { Rank, Taxon } from '@/types/taxon';

import { ParentField } from './ParentField';
import { TaxonFormSheet } from './TaxonFormSheet';
import { useParentSelection } from './useParentSelection';
import { useTaxonForm } from './useTaxonForm';
import { describeViolation } from '../describeViolation';

interface AddTaxonSheetProps {
  initialName?: string;
  initialRank?: Rank;
  /** Null is the top level. When undefined, the name suggests the parent. */
  initialParentId?: string | null;
  submitLabel?: string;
  onAdded: (taxon: Taxon) => void;
  onClose: () => void;
}

export function AddTaxonSheet({
  initialName = '',
  initialRank,
  initialParentId,
  submitLabel,
  onAdded,
  onClose,
}: AddTaxonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSaveError } = useSaveFeedback();
  const form = useTaxonForm({
    name: initialName,
    rank: initialRank ?? suggestRank(initialName),
    commonNames: {},
  });
  const { isSubmitted } = useFormState({ control: form.control });
  const selection = useParentSelection(form.control, initialParentId);
  const { parentId, missingGenusName, addsGenus } = selection;
  const isParentMissing = selection.isParentRequired && parentId === null;

  const mutation = useDatabaseMutation(
    (database, fields: TaxonFields) =>
      missingGenusName !== null && addsGenus
        ? addTaxonWithGenus(database, parentId, missingGenusName, fields)
        : addTaxon(database, parentId, fields),
    {
      onSuccess: (taxon) => onAdded(taxon),
      onError: (error) => {
        if (!(error instanceof TreeRuleError)) return showSaveError(error);
        const fieldName = error.violation.kind === 'duplicateName' ? 'name' : 'rank';
        return form.setError(fieldName, { message: describeViolation(error.violation, t) });
      },
    },
  );
  const saveTaxon = useSubmitGuard(mutation);

  function submitFields(fields: TaxonFields): void {
    if (!isParentMissing) saveTaxon(fields);
  }

  return (
    <TaxonFormSheet
      form={form}
      title={t('taxonomy.form.addTitle')}
      submitLabel={submitLabel ?? t('taxonomy.form.addAndUse')}
      isSaving={mutation.isPending}
      onSubmit={submitFields}
      onClose={onClose}
    >
      <ParentField
        selection={selection}
        error={isSubmitted && isParentMissing ? t('taxonomy.form.parentRequired') : undefined}
      />
    </TaxonFormSheet>
  );
}
