import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { getTaxonPath } from '@/db/taxa/taxonQueries';
import type { Taxon } from '@/types/taxon';

export function useTaxonPath(taxonId: string | null): UseQueryResult<Taxon[]> {
  return useDatabaseQuery(['taxa', 'path', taxonId], (database) => getTaxonPath(database, taxonId));
}
