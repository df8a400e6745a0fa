import { eq } from 'drizzle-orm';

import { buildTaxon } from '@/core/taxonomy/buildTaxon';
import {
  findRankInversion,
  findTreeViolation,
  TreeRuleError,
  type TreeViolation,
} from '@/core/taxonomy/treeRules';
import type { Taxon } from '@/types/taxon';

import type { Database } from '../database';
import { getNextUpdatedAt } from '../nextUpdatedAt';
import { observations, taxa } from '../schema';
import { createTaxonKeys, insertTaxa } from './insertTaxa';
import { getTaxonContents } from './taxonContents';
import {
  findChildByName,
  getTaxon,
  getTaxonPath,
  listCollidingChildren,
  listRankedDescendants,
} from './taxonQueries';

// An edit that would violate a tree rule rejects with a TreeRuleError and changes nothing.

export type TaxonFields = Pick<Taxon, 'name' | 'rank' | 'commonNames'>;

export interface EditOptions {
  /** Merges taxa that would become siblings with one name, instead of rejecting the edit. */
  shouldMerge?: boolean;
}

export function addTaxon(
  database: Database,
  parentId: string | null,
  fields: TaxonFields,
): Promise<Taxon> {
  return database.transaction(async (transaction) => {
    const taxon = buildTaxon(fields, parentId);
    const violation = await findViolation(transaction, taxon);
    if (violation) throw new TreeRuleError(violation);
    await insertTaxa(transaction, [taxon]);
    return taxon;
  });
}

/** Returns the updated taxon, or the sibling that it was merged into. */
export function updateTaxon(
  database: Database,
  taxonId: string,
  changes: Partial<TaxonFields & Pick<Taxon, 'parentId' | 'externalKey'>>,
  options: EditOptions = {},
): Promise<Taxon> {
  return database.transaction(async (transaction) => {
    const taxon = { ...(await getRequiredTaxon(transaction, taxonId)), ...changes };
    const violation = await findViolation(transaction, taxon);
    if (!violation) return writeTaxon(transaction, taxon);
    if (violation.kind === 'duplicateName' && options.shouldMerge) {
      return mergeTaxon(transaction, taxon, violation.sibling.id);
    }
    throw new TreeRuleError(violation);
  });
}

export function moveTaxon(
  database: Database,
  taxonId: string,
  parentId: string | null,
  options: EditOptions = {},
): Promise<Taxon> {
  return updateTaxon(database, taxonId, { parentId }, options);
}

/** Moves the taxon's children and observations to its parent. A root must be empty. */
export function deleteTaxon(
  database: Database,
  taxonId: string,
  options: EditOptions = {},
): Promise<void> {
  return database.transaction(async (transaction) => {
    const taxon = await getRequiredTaxon(transaction, taxonId);
    if (taxon.parentId !== null) {
      await moveContents(transaction, taxonId, taxon.parentId, options);
    } else if (!(await getTaxonContents(transaction, taxonId)).isEmpty) {
      throw new TreeRuleError({ kind: 'rootNotEmpty', taxon });
    }
    await transaction.delete(taxa).where(eq(taxa.id, taxonId));
  });
}

async function mergeTaxon(transaction: Database, source: Taxon, targetId: string): Promise<Taxon> {
  await moveContents(transaction, source.id, targetId, { shouldMerge: true });
  await transaction.delete(taxa).where(eq(taxa.id, source.id));
  const target = await getRequiredTaxon(transaction, targetId);
  return writeTaxon(transaction, {
    ...target,
    commonNames: { ...source.commonNames, ...target.commonNames },
    externalKey: target.externalKey ?? source.externalKey,
  });
}

/** Empties `sourceId`, which the caller then deletes in the same transaction. */
async function moveContents(
  transaction: Database,
  sourceId: string,
  destinationId: string,
  options: EditOptions,
): Promise<void> {
  const rankInversion = findRankInversion(
    await getTaxonPath(transaction, destinationId),
    await listRankedDescendants(transaction, sourceId),
  );
  if (rankInversion) throw new TreeRuleError(rankInversion);

  // Releases the source's name, which one of its own descendants may also have.
  await transaction.update(taxa).set({ nameKey: sourceId }).where(eq(taxa.id, sourceId));
  for (const child of await listCollidingChildren(transaction, sourceId, destinationId)) {
    await moveTaxon(transaction, child.id, destinationId, options);
  }

  const updatedAt = getNextUpdatedAt();
  await transaction
    .update(taxa)
    .set({ parentId: destinationId, updatedAt })
    .where(eq(taxa.parentId, sourceId));
  await transaction
    .update(observations)
    .set({ taxonId: destinationId, updatedAt })
    .where(eq(observations.taxonId, sourceId));
}

async function findViolation(database: Database, taxon: Taxon): Promise<TreeViolation | null> {
  return findTreeViolation(taxon, {
    ancestors: await getTaxonPath(database, taxon.parentId),
    rankedDescendants: await listRankedDescendants(database, taxon.id),
    sameNameChild: await findChildByName(database, taxon.parentId, taxon.name),
  });
}

async function writeTaxon(database: Database, { id, ...fields }: Taxon): Promise<Taxon> {
  const columns = { ...fields, name: fields.name.trim(), updatedAt: getNextUpdatedAt() };
  await database
    .update(taxa)
    .set({ ...columns, ...createTaxonKeys(columns) })
    .where(eq(taxa.id, id));
  return getRequiredTaxon(database, id);
}

async function getRequiredTaxon(database: Database, taxonId: string): Promise<Taxon> {
  const taxon = await getTaxon(database, taxonId);
  if (!taxon) throw new Error(`taxonId ${taxonId} does not exist.`);
  return taxon;
}
