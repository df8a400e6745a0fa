import { buildTaxon } from '@/core/taxonomy/buildTaxon';
import { createTaxonIndex } from '@/core/taxonomy/taxonIndex';
import type { Database } from '@/db/database';
import { getObservation } from '@/db/observations/observationQueries';
import { insertTaxa } from '@/db/taxa/insertTaxa';
import { getTaxonPath, listTaxa } from '@/db/taxa/taxonQueries';
import type { Rank, Taxon } from '@/types/taxon';

import { createTestDatabase } from './createTestDatabase';
import { findTaxonId } from './factories';

/** Builds a tree from branches such as `Canidae:family/Vulpes:genus`. The default rank is `other`. */
export function buildTree(branches: string[]) {
  const taxaByPath = new Map<string, Taxon>();
  for (const branch of branches) {
    let path = '';
    for (const segment of branch.split('/')) {
      const [name = '', rank = 'other'] = segment.split(':');
      const parentId = taxaByPath.get(path)?.id ?? null;
      path = path ? `${path}/${name}` : name;
      if (!taxaByPath.has(path)) {
        taxaByPath.set(path, buildTaxon({ name, rank: rank as Rank }, parentId));
      }
    }
  }

  function getTaxonAt(path: string) {
    const taxon = taxaByPath.get(path);
    if (!taxon) throw new Error(`No taxon has the path "${path}".`);
    return taxon;
  }

  return {
    taxa: [...taxaByPath.values()],
    getTaxonAt,
    getId: (path: string) => getTaxonAt(path).id,
  };
}

export async function createTreeDatabase(branches: string[]) {
  const { taxa, getId } = buildTree(branches);
  const database = await createTestDatabase({ hasStarterTree: false });
  await insertTaxa(database, taxa);
  return { database, getId };
}

export function formatPath(path: readonly { name: string }[]) {
  return path.map(({ name }) => name).join('/');
}

export async function listPaths(database: Database) {
  const taxa = await listTaxa(database);
  const index = createTaxonIndex(taxa);
  return taxa.map(({ id }) => formatPath(index.getPath(id))).sort();
}

export async function getPathByName(database: Database, name: string) {
  return getTaxonPath(database, await findTaxonId(database, name));
}

export async function getParentName(database: Database, name: string) {
  return (await getPathByName(database, name)).at(-2)?.name ?? null;
}

export async function getObservationPath(database: Database, observationId: string) {
  const observation = await getObservation(database, observationId);
  return formatPath(await getTaxonPath(database, observation?.taxonId ?? null));
}
