import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { DiscardDialog } from '@/components/overlay/DiscardDialog';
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
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const submitForm = form.handleSubmit((fields) => onSubmit(fields));

  return (
    <>
      <BottomSheet
        visible
        title={title}
        onClose={isDirty ? () => setIsDiscardVisible(true) : onClose}
        footer={<Button label={submitLabel} loading={isSaving} onPress={() => void submitForm()} />}
      >
        <TaxonFormFields control={form.control}>{children}</TaxonFormFields>
      </BottomSheet>
      <DiscardDialog
        visible={isDiscardVisible}
        title={t('common.discardChanges')}
        onDiscard={onClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </>
  );
}
