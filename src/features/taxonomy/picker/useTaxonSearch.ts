import type { UseQueryResult } from '@tanstack/react-query';

import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { searchTaxa } from '@/db/taxa/searchTaxa';
import type { TaxonListItem } from '@/db/taxa/taxonListItems';

export function useTaxonSearch(query: string): UseQueryResult<TaxonListItem[]> {
  const { language } = useTranslation();
  return useDatabaseQuery(
    ['taxa', 'search', query, language],
    (database) => searchTaxa(database, query, language),
    { keepsPreviousData: true },
  );
}
