import { and, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import { sortParentsFirst } from '@/core/taxonomy/sortParentsFirst';
import { createTaxonIndex, type TaxonIndex } from '@/core/taxonomy/taxonIndex';
import { createNameKey } from '@/core/text/nameKey';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { isInList } from '../isInList';
import { taxa } from '../schema';

export const taxonSummaryColumns = {
  id: taxa.id,
  name: taxa.name,
  rank: taxa.rank,
  commonNames: taxa.commonNames,
};

const taxonColumns = {
  ...taxonSummaryColumns,
  parentId: taxa.parentId,
  isStarter: taxa.isStarter,
  externalKey: taxa.externalKey,
  createdAt: taxa.createdAt,
  updatedAt: taxa.updatedAt,
};

/** Condition on `taxa`. A null `parentId` selects the roots. */
export function isChildOf(parentId: string | null): SQL {
  return parentId === null ? isNull(taxa.parentId) : eq(taxa.parentId, parentId);
}

async function selectTaxa(database: Database, condition?: SQL): Promise<Taxon[]> {
  return database.select(taxonColumns).from(taxa).where(condition);
}

export async function getTaxon(database: Database, taxonId: string): Promise<Taxon | null> {
  const [taxon] = await selectTaxa(database, eq(taxa.id, taxonId));
  return taxon ?? null;
}

/** Returns every taxon, parents before children. */
export async function listTaxa(database: Database): Promise<Taxon[]> {
  return sortParentsFirst(await selectTaxa(database));
}

/** From the root to `taxonId`, inclusive. Empty when `taxonId` is null or does not exist. */
export async function getTaxonPath(database: Database, taxonId: string | null): Promise<Taxon[]> {
  if (taxonId === null) return [];
  const index = await loadWithAncestors(database, eq(taxa.id, taxonId));
  return index.getPath(taxonId);
}

/** Loads only the taxa that have one of `names`, and their ancestors. */
export function loadIndexForNames(database: Database, names: string[]): Promise<TaxonIndex> {
  return loadWithAncestors(database, isInList(taxa.nameKey, names.map(createNameKey)));
}

export async function loadWithAncestors(database: Database, condition: SQL): Promise<TaxonIndex> {
  const isOnPath = sql`${taxa.id} IN (
    WITH RECURSIVE path(id) AS (
      SELECT id FROM taxa WHERE ${condition}
      UNION
      SELECT child.parent_id FROM path JOIN taxa AS child ON child.id = path.id
    )
    SELECT id FROM path
  )`;
  return createTaxonIndex(await selectTaxa(database, isOnPath));
}

export async function findChildByName(
  database: Database,
  parentId: string | null,
  name: string,
): Promise<Taxon | null> {
  const hasName = eq(taxa.nameKey, createNameKey(name));
  const [child] = await selectTaxa(database, and(isChildOf(parentId), hasName));
  return child ?? null;
}

/** The children of `sourceId` that have the name of a child of `destinationId`. */
export function listCollidingChildren(
  database: Database,
  sourceId: string,
  destinationId: string,
): Promise<Taxon[]> {
  const hasCollision = sql`EXISTS (
    SELECT 1 FROM taxa AS sibling
    WHERE sibling.parent_id = ${destinationId} AND sibling.name_key = taxa.name_key
  )`;
  return selectTaxa(database, and(isChildOf(sourceId), hasCollision));
}

/** The first ranked taxon of each branch below `taxonId`. */
export function listRankedDescendants(database: Database, taxonId: string): Promise<Taxon[]> {
  const hasOnlyUnrankedIntermediates = sql`${taxa.parentId} IN (
    WITH RECURSIVE parents(id) AS (
      SELECT ${taxonId}
      UNION ALL
      SELECT child.id FROM parents JOIN taxa AS child ON child.parent_id = parents.id
      WHERE child.rank = 'other'
    )
    SELECT id FROM parents
  )`;
  return selectTaxa(database, and(hasOnlyUnrankedIntermediates, ne(taxa.rank, 'other')));
}
