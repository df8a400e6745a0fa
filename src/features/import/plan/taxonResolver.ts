import { resolveLineage } from '@/core/taxonomy/resolveLineage';
import { createTaxonIndex, type TaxonIndex } from '@/core/taxonomy/taxonIndex';
import { isRanked } from '@/core/taxonomy/treeRules';
import type { LocalizedNames, Taxon } from '@/types/taxon';

import { createCommonNameLookup } from './commonNameLookup';
import type { Identification } from '../rows/importRecord';

/** The name is the same in every language, so that later imports find the root again. */
const UNPLACED_ROOT_NAME = 'Unplaced';
const UNPLACED_COMMON_NAMES: LocalizedNames = {
  de: 'Nicht eingeordnet',
  fr: 'Non classés',
  it: 'Non classificati',
};

export interface Placement {
  taxon: Taxon | null;
  /** The species that `taxon` counts for: itself or, for a subspecies, the species above it. */
  speciesId: string | null;
  isUnplaced: boolean;
}

interface TaxonResolver {
  resolveTaxon: (identification: Identification) => Placement;
  /** The taxa that `resolveTaxon` has added so far, parents first. */
  createdTaxa: Taxon[];
}

export function createTaxonResolver(taxa: readonly Taxon[]): TaxonResolver {
  const index = createTaxonIndex(taxa);
  const findTaxonByCommonName = createCommonNameLookup(taxa);
  const createdTaxa: Taxon[] = [];
  // Rows with the same names share one `lineage` array.
  const placements = new Map<Identification['lineage'], Placement>();

  function isUnplaced(taxon: Taxon): boolean {
    return index.getPath(taxon.id).some(isUnplacedRoot);
  }

  // A new name with a kingdom must not join a genus that an earlier import left under Unplaced.
  const placedIndex: TaxonIndex = {
    ...index,
    findByName: (name) => index.findByName(name).filter((taxon) => !isUnplaced(taxon)),
  };

  function findOrCreateTaxon({
    scientificName,
    commonNames,
    lineage,
  }: Identification): Taxon | null {
    const isNewName = index.findByName(lineage.at(-1)?.name ?? '').length === 0;
    const hasKingdom = lineage[0]?.rank === 'kingdom';
    // A column of scientific names often holds a few common names too.
    if (scientificName === null || isNewName) {
      const namedTaxon = findTaxonByCommonName(scientificName ?? commonNames[0] ?? '');
      if (namedTaxon && !hasKingdom) return namedTaxon;
    }
    if (lineage.length === 0) return null;

    const searchedIndex = isNewName && hasKingdom ? placedIndex : index;
    const resolved = resolveLineage(searchedIndex, lineage, UNPLACED_ROOT_NAME);
    for (const taxon of resolved.createdTaxa) {
      createdTaxa.push(
        isUnplacedRoot(taxon) ? { ...taxon, commonNames: UNPLACED_COMMON_NAMES } : taxon,
      );
    }
    return resolved.taxon;
  }

  function createPlacement(taxon: Taxon | null): Placement {
    const rankedTaxon = index.getPath(taxon?.id ?? null).findLast(isRanked);
    return {
      taxon,
      speciesId: rankedTaxon?.rank === 'species' ? rankedTaxon.id : null,
      isUnplaced: taxon !== null && isUnplaced(taxon),
    };
  }

  function resolveTaxon(identification: Identification): Placement {
    let placement = placements.get(identification.lineage);
    if (!placement) {
      placement = createPlacement(findOrCreateTaxon(identification));
      placements.set(identification.lineage, placement);
    }
    return placement;
  }

  return { resolveTaxon, createdTaxa };
}

function isUnplacedRoot({ parentId, name }: Taxon): boolean {
  return parentId === null && name === UNPLACED_ROOT_NAME;
}
