import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { listRecentTaxa, type RecentTaxaOptions } from '@/db/taxa/taxonListItems';
import type { TaxonSummary } from '@/types/taxon';

export function useRecentTaxa(options: RecentTaxaOptions): TaxonSummary[] {
  const query = useDatabaseQuery(['taxa', 'recent', options], (database) =>
    listRecentTaxa(database, options),
  );
  return query.data ?? [];
}
