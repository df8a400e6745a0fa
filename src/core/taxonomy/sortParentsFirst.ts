import { groupByKey } from '@/core/collections/groupByKey';
import type { Taxon } from '@/types/taxon';

/** Breadth-first order. Omits a taxon that does not descend from a root. */
export function sortParentsFirst(taxa: readonly Taxon[]): Taxon[] {
  const taxaByParent = groupByKey(taxa, (taxon) => taxon.parentId);
  const queue = taxaByParent.get(null) ?? [];
  for (const parent of queue) {
    for (const child of taxaByParent.get(parent.id) ?? []) queue.push(child);
  }
  return queue;
}
