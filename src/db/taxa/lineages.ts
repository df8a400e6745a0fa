import type { LineageEntry } from '@/core/taxonomy/lineage';
import { type ResolvedLineage, resolveLineage } from '@/core/taxonomy/resolveLineage';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { insertTaxa } from './insertTaxa';
import { loadIndexForNames } from './taxonQueries';
import { updateTaxon } from './treeEdits';

/** Returns what `addLineage` would do, without writing. */
export async function planLineage(
  database: Database,
  lineage: readonly LineageEntry[],
): Promise<ResolvedLineage> {
  const names = lineage.map((entry) => entry.name);
  return resolveLineage(await loadIndexForNames(database, names), lineage);
}

/** Creates the missing taxa of `lineage`. Returns its last taxon, with that entry's `externalKey`. */
export function addLineage(database: Database, lineage: readonly LineageEntry[]): Promise<Taxon> {
  return database.transaction(async (transaction) => {
    const { taxon, createdTaxa } = await planLineage(transaction, lineage);
    await insertTaxa(transaction, createdTaxa);

    const externalKey = lineage.at(-1)?.externalKey;
    if (!externalKey || externalKey === taxon.externalKey) return taxon;
    return updateTaxon(transaction, taxon.id, { externalKey });
  });
}
