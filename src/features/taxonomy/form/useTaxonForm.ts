import { type ResolverResult, useForm, type UseFormReturn } from 'react-hook-form';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { collapseWhitespace } from '@/core/text/whitespace';
import type { TaxonFields } from '@/db/taxa/treeEdits';
import type { LocalizedNames } from '@/types/taxon';

export const MAX_NAME_LENGTH = 200;

const EMPTY_NAMES: Required<LocalizedNames> = { en: '', de: '', fr: '', it: '' };

export type TaxonForm = UseFormReturn<TaxonFields>;

export function useTaxonForm({ name, rank, commonNames }: TaxonFields): TaxonForm {
  const { t } = useTranslation();

  return useForm<TaxonFields>({
    defaultValues: { name, rank, commonNames: { ...EMPTY_NAMES, ...commonNames } },
    resolver: (fields): ResolverResult<TaxonFields> => {
      const values = normalizeFields(fields);
      if (values.name !== '') return { values, errors: {} };
      return {
        values: {},
        errors: { name: { type: 'required', message: t('taxonomy.form.nameRequired') } },
      };
    },
  });
}

function normalizeFields({ name, rank, commonNames }: TaxonFields): TaxonFields {
  const filledNames = Object.entries(commonNames)
    .map(([language, commonName]) => [language, collapseWhitespace(commonName)])
    .filter(([, commonName]) => commonName !== '');
  return { name: collapseWhitespace(name), rank, commonNames: Object.fromEntries(filledNames) };
}
