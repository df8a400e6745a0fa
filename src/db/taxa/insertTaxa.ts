import { createNameKey } from '@/core/text/nameKey';
import { createSearchKey } from '@/core/text/searchKey';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { insertRows } from '../insertRows';
import { taxa } from '../schema';

/** The derived columns that must be written whenever a taxon's names change. */
export function createTaxonKeys({ name, commonNames }: Pick<Taxon, 'name' | 'commonNames'>): {
  nameKey: string;
  searchKey: string;
} {
  return {
    nameKey: createNameKey(name),
    searchKey: createSearchKey([name, ...Object.values(commonNames)]),
  };
}

/** `newTaxa` lists parents before their children and already satisfies the rank rule. */
export async function insertTaxa(database: Database, newTaxa: readonly Taxon[]): Promise<void> {
  await insertRows(
    database,
    taxa,
    newTaxa.map((taxon) => ({ ...taxon, ...createTaxonKeys(taxon) })),
  );
}
