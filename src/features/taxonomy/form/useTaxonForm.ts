import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useTranslation } from '@/core/i18n/I18nProvider';
import type { TaxonFields } from '@/db/taxa/treeEdits';
import { LANGUAGES } from '@/types/settings';
import { type LocalizedNames, RANKS } from '@/types/taxon';

export const MAX_NAME_LENGTH = 200;

const EMPTY_NAMES: Required<LocalizedNames> = { en: '', de: '', fr: '', it: '' };

const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform((name) => name.replace(/\s+/g, ' ')),
);

export type TaxonForm = UseFormReturn<TaxonFields>;

export function useTaxonForm({ name, rank, commonNames }: TaxonFields): TaxonForm {
  const { t } = useTranslation();
  const schema = v.object({
    name: v.pipe(nameSchema, v.nonEmpty(t('taxonomy.form.nameRequired'))),
    rank: v.picklist(RANKS),
    commonNames: v.pipe(v.record(v.picklist(LANGUAGES), nameSchema), v.transform(omitEmptyNames)),
  });

  return useForm<TaxonFields>({
    defaultValues: { name, rank, commonNames: { ...EMPTY_NAMES, ...commonNames } },
    resolver: valibotResolver(schema),
  });
}

function omitEmptyNames(names: LocalizedNames): LocalizedNames {
  return Object.fromEntries(Object.entries(names).filter(([, name]) => name !== ''));
}
