import { groupByKey } from '@/core/collections/groupByKey';
import type { TaxonTotals } from '@/db/search/taxonTotals';
import type { TaxonSummary } from '@/types/taxon';

export interface SpeciesSection {
  /** Null for the last section, whose entries are not identified to species. */
  group: TaxonSummary | null;
  entries: TaxonTotals[];
}

/** Merges the `totals` that share a path, and arranges them in tree order. */
export function createSpeciesSections(totals: readonly TaxonTotals[]): SpeciesSection[] {
  const totalsByTaxon = groupByKey(totals, ({ path }) => path.at(-1)?.id);
  const entries = sortInTreeOrder(
    [...totalsByTaxon.values()].map((taxonTotals) => taxonTotals.reduce(mergeTotals)),
  );
  const sections = [...groupByKey(entries, findGroup)].map(([group, groupEntries]) => ({
    group,
    entries: groupEntries,
  }));
  return [...sections.filter(({ group }) => group), ...sections.filter(({ group }) => !group)];
}

export function sumSightings(entries: readonly TaxonTotals[]): number {
  return entries.reduce((sum, { sightingCount }) => sum + sightingCount, 0);
}

function mergeTotals(left: TaxonTotals, right: TaxonTotals): TaxonTotals {
  const earliest = left.firstObservedAt <= right.firstObservedAt ? left : right;
  const latest = left.lastObservedAt >= right.lastObservedAt ? left : right;
  return {
    path: left.path,
    sightingCount: left.sightingCount + right.sightingCount,
    firstObservedAt: earliest.firstObservedAt,
    lastObservedAt: latest.lastObservedAt,
    soleObservationId: null,
    coverThumbUri: left.coverThumbUri ?? right.coverThumbUri,
  };
}

/** Siblings are ordered by scientific name, so that a list has the same order in every language. */
function sortInTreeOrder(entries: readonly TaxonTotals[]): TaxonTotals[] {
  // The separator sorts before every character of a name, which keeps each subtree contiguous.
  return entries
    .map((entry) => ({
      entry,
      key: entry.path
        .map(({ name }) => name)
        .join('\0')
        .toLowerCase(),
    }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ entry }) => entry);
}

/** The class of a species, else its phylum, else its root. Null for an entry of another rank. */
function findGroup({ path }: TaxonTotals): TaxonSummary | null {
  if (path.at(-1)?.rank !== 'species') return null;
  return (
    path.find(({ rank }) => rank === 'class') ??
    path.find(({ rank }) => rank === 'phylum') ??
    path[0] ??
    null
  );
}
