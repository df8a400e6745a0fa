import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { getTaxonContents, type TaxonContents } from '@/db/taxa/taxonContents';

export function useTaxonContents(taxonId: string): UseQueryResult<TaxonContents> {
  return useDatabaseQuery(['taxa', 'contents', taxonId], (database) =>
    getTaxonContents(database, taxonId),
  );
}
