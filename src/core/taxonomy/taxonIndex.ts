import { groupByKey, addToGroup } from '@/core/collections/groupByKey';
import { createNameKey } from '@/core/text/nameKey';
import type { Taxon } from '@/types/taxon';

import { findTreeViolation, isRanked, type TreeViolation } from './treeRules';

/** A whole tree in memory, for planning bulk changes without a query per taxon. */
export interface TaxonIndex {
  getTaxon: (taxonId: string) => Taxon | null;
  /** From the root to `taxonId`, inclusive. */
  getPath: (taxonId: string | null) => Taxon[];
  findByName: (name: string) => readonly Taxon[];
  findChild: (parentId: string | null, name: string) => Taxon | null;
  /** Returns the rule that `putTaxon(taxon)` would violate. */
  findViolation: (taxon: Taxon) => TreeViolation | null;
  /** Inserts `taxon`, or replaces the taxon with its id, without checking the rules. */
  putTaxon: (taxon: Taxon) => void;
}

export function createTaxonIndex(taxa: readonly Taxon[]): TaxonIndex {
  const taxaById = new Map(taxa.map((taxon) => [taxon.id, taxon]));
  const taxaByName = groupByKey(taxa, (taxon) => createNameKey(taxon.name));
  const taxaByParent = groupByKey(taxa, (taxon) => taxon.parentId);

  function getTaxon(taxonId: string | null): Taxon | null {
    return taxonId === null ? null : (taxaById.get(taxonId) ?? null);
  }

  function getPath(taxonId: string | null): Taxon[] {
    const path: Taxon[] = [];
    for (let taxon = getTaxon(taxonId); taxon; taxon = getTaxon(taxon.parentId)) path.push(taxon);
    return path.reverse();
  }

  function findByName(name: string): Taxon[] {
    return taxaByName.get(createNameKey(name)) ?? [];
  }

  function findChild(parentId: string | null, name: string): Taxon | null {
    return findByName(name).find((taxon) => taxon.parentId === parentId) ?? null;
  }

  function listRankedDescendants(taxonId: string): Taxon[] {
    const children = taxaByParent.get(taxonId) ?? [];
    return children.flatMap((child) => (isRanked(child) ? child : listRankedDescendants(child.id)));
  }

  function findViolation(taxon: Taxon): TreeViolation | null {
    return findTreeViolation(taxon, {
      ancestors: getPath(taxon.parentId),
      rankedDescendants: listRankedDescendants(taxon.id),
      sameNameChild: findChild(taxon.parentId, taxon.name),
    });
  }

  function putTaxon(taxon: Taxon): void {
    const previousTaxon = getTaxon(taxon.id);
    if (previousTaxon) {
      removeFromGroup(taxaByName, createNameKey(previousTaxon.name), previousTaxon);
      removeFromGroup(taxaByParent, previousTaxon.parentId, previousTaxon);
    }
    taxaById.set(taxon.id, taxon);
    addToGroup(taxaByName, createNameKey(taxon.name), taxon);
    addToGroup(taxaByParent, taxon.parentId, taxon);
  }

  return { getTaxon, getPath, findByName, findChild, findViolation, putTaxon };
}

function removeFromGroup<Key>(groups: Map<Key, Taxon[]>, key: Key, taxon: Taxon): void {
  const group = groups.get(key) ?? [];
  group.splice(group.indexOf(taxon), 1);
}
