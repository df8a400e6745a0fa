import type { Taxon } from '@/types/taxon';

import type { LineageEntry } from './lineage';
import type { TaxonIndex } from './taxonIndex';
import { isRanked } from './treeRules';

interface Candidate {
  taxon: Taxon;
  kingdom: Taxon | undefined;
  hasRankedAncestor: boolean;
  /** The number of its ancestors that the lineage names. */
  sharedAncestorCount: number;
}

/**
 * Finds the taxon that the last entry of `lineage` denotes. Returns null when there is none, or
 * when `lineage` does not distinguish between homonyms in different kingdoms.
 */
export function findLineageMatch(
  index: TaxonIndex,
  lineage: readonly LineageEntry[],
): Taxon | null {
  const [best, secondBest] = findTaxaByEntry(index, lineage.at(-1))
    .map((taxon) => createCandidate(index, taxon, lineage))
    .filter((candidate) => isInLineageKingdom(index, candidate, lineage))
    .sort((left, right) => right.sharedAncestorCount - left.sharedAncestorCount);
  if (!best) return null;

  const isAmbiguous =
    secondBest?.sharedAncestorCount === best.sharedAncestorCount &&
    secondBest.kingdom !== best.kingdom;
  return isAmbiguous ? null : best.taxon;
}

function findTaxaByEntry(index: TaxonIndex, entry: LineageEntry | undefined): Taxon[] {
  if (!entry) return [];
  return index.findByName(entry.name).filter(({ rank }) => rank === entry.rank || !isRanked(entry));
}

function createCandidate(
  index: TaxonIndex,
  taxon: Taxon,
  lineage: readonly LineageEntry[],
): Candidate {
  const ancestors = index.getPath(taxon.parentId);
  const namedTaxa = lineage.flatMap((entry) => index.findByName(entry.name));
  return {
    taxon,
    kingdom: [...ancestors, taxon].findLast(isKingdom),
    hasRankedAncestor: ancestors.some(isRanked),
    sharedAncestorCount: ancestors.filter((ancestor) => namedTaxa.includes(ancestor)).length,
  };
}

function isInLineageKingdom(
  index: TaxonIndex,
  { kingdom, hasRankedAncestor, sharedAncestorCount }: Candidate,
  lineage: readonly LineageEntry[],
): boolean {
  const kingdomEntry = lineage.find(isKingdom);
  if (!kingdomEntry) return true;

  // A taxon that was moved out of every kingdom matches, unless its ancestors contradict `lineage`.
  if (!kingdom) return sharedAncestorCount > 0 || !hasRankedAncestor;

  const namedKingdoms = findTaxaByEntry(index, kingdomEntry);
  if (namedKingdoms.length > 0) return namedKingdoms.includes(kingdom);

  // A renamed kingdom is recognized by the phylum that it contains.
  const phylumEntry = lineage.find(({ rank }) => rank === 'phylum');
  return findTaxaByEntry(index, phylumEntry).some(({ id }) => index.getPath(id).includes(kingdom));
}

function isKingdom({ rank }: LineageEntry): boolean {
  return rank === 'kingdom';
}
