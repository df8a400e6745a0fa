import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';

import { ExistingTaxonPicker, type TaxonPickerProps } from './ExistingTaxonPicker';

/** Selects a parent taxon. Null is the top level. */
export function ParentPicker(props: TaxonPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ExistingTaxonPicker
      {...props}
      clearLabel={t('taxonomy.topLevel')}
      clearIcon={ArrowUpToLine}
      showsClearRow
    />
  );
}
