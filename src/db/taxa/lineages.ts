import type { LineageEntry } from '@/core/taxonomy/lineage';
import { type ResolvedLineage, resolveLineage } from '@/core/taxonomy/resolveLineage';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { insertTaxa } from './insertTaxa';
import { findChildByName, loadIndexForNames } from './taxonQueries';
import { addTaxon, type TaxonFields, updateTaxon } from './treeEdits';

export interface LineagePlan extends ResolvedLineage {
  lineage: readonly LineageEntry[];
  /** From the root to `taxon`, through the user's own groups. */
  path: Taxon[];
}

/** Returns what `addLineage` would do, without writing. */
export async function planLineage(
  database: Database,
  lineage: readonly LineageEntry[],
): Promise<LineagePlan> {
  const names = lineage.map((entry) => entry.name);
  const index = await loadIndexForNames(database, names);
  const { taxon, createdTaxa } = resolveLineage(index, lineage);
  return { lineage, taxon, createdTaxa, path: index.getPath(taxon.id) };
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

/** Returns the path of every taxon with this name and rank. Homonyms give several paths. */
export async function listEntryPaths(
  database: Database,
  { name, rank }: LineageEntry,
): Promise<Taxon[][]> {
  const index = await loadIndexForNames(database, [name]);
  const matches = index.findByName(name).filter((taxon) => taxon.rank === rank);
  return matches.map(({ id }) => index.getPath(id));
}

/** Adds a taxon to the genus `genusName` under `parentId`, and creates that genus if necessary. */
export function addTaxonWithGenus(
  database: Database,
  parentId: string | null,
  genusName: string,
  fields: TaxonFields,
): Promise<Taxon> {
  return database.transaction(async (transaction) => {
    const genus =
      (await findChildByName(transaction, parentId, genusName)) ??
      (await addTaxon(transaction, parentId, { name: genusName, rank: 'genus', commonNames: {} }));
    return addTaxon(transaction, genus.id, fields);
  });
}
