import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useTranslation } from '@/core/i18n/I18nProvider';
import type { TaxonFields } from '@/db/taxa/treeEdits';

import { TaxonFormFields } from './TaxonFormFields';
import type { TaxonForm } from './useTaxonForm';

interface TaxonFormSheetProps {
  form: TaxonForm;
  title: string;
  submitLabel: string;
  isSaving: boolean;
  onSubmit: (fields: TaxonFields) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function TaxonFormSheet({
  form,
  title,
  submitLabel,
  isSaving,
  onSubmit,
  onClose,
  children,
}: TaxonFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const submitForm = form.handleSubmit((fields) => onSubmit(fields));

  return (
    <>
      <BottomSheet
        visible
        title={title}
        onClose={isDirty ? () => setIsDiscardDialogOpen(true) : onClose}
        footer={<Button label={submitLabel} loading={isSaving} onPress={() => void submitForm()} />}
      >
        <TaxonFormFields control={form.control}>{children}</TaxonFormFields>
      </BottomSheet>
      <ConfirmDialog
        visible={isDiscardDialogOpen}
        title={t('taxonomy.form.discardTitle')}
        actions={[{ label: t('common.discard'), variant: 'destructive', onPress: onClose }]}
        cancelLabel={t('common.keepEditing')}
        onClose={() => setIsDiscardDialogOpen(false)}
      />
    </>
  );
}
