import type { Taxon } from '@/types/taxon';

import { useTaxonPath } from './useTaxonPath';

/** Returns null while loading, and for a taxon that was deleted or merged. */
export function useTaxon(taxonId: string | null): Taxon | null {
  return useTaxonPath(taxonId).data?.at(-1) ?? null;
}
