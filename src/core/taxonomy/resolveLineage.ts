import type { Taxon } from '@/types/taxon';

import { buildTaxon } from './buildTaxon';
import { findLineageMatch } from './findLineageMatch';
import type { LineageEntry } from './lineage';
import type { TaxonIndex } from './taxonIndex';

export interface ResolvedLineage {
  /** The taxon of the lineage's last entry. */
  taxon: Taxon;
  /** Parents before children. */
  createdTaxa: Taxon[];
}

/**
 * Reuses the deepest taxon of `lineage` that `index` has, and adds the entries below it to `index`.
 * A lineage with neither a match nor a kingdom is added under the root `unplacedRootName`.
 */
export function resolveLineage(
  index: TaxonIndex,
  lineage: readonly LineageEntry[],
  unplacedRootName?: string,
): ResolvedLineage {
  const { match, missingEntries } = splitAtDeepestMatch(index, lineage);
  if (!match && unplacedRootName && lineage[0]?.rank !== 'kingdom') {
    missingEntries.unshift({ name: unplacedRootName, rank: 'other' });
  }

  const createdTaxa: Taxon[] = [];
  let taxon = match;
  for (const entry of missingEntries) {
    const parentId = taxon?.id ?? null;
    // Sibling names are unique, so a child with this name is reused whatever its rank.
    taxon = index.findChild(parentId, entry.name);
    if (!taxon) {
      taxon = addEntry(index, entry, parentId);
      createdTaxa.push(taxon);
    }
  }
  if (!taxon) throw new RangeError('lineage must have at least one entry.');
  return { taxon, createdTaxa };
}

function splitAtDeepestMatch(
  index: TaxonIndex,
  lineage: readonly LineageEntry[],
): { match: Taxon | null; missingEntries: LineageEntry[] } {
  for (let length = lineage.length; length > 0; length--) {
    const match = findLineageMatch(index, lineage.slice(0, length));
    if (match) return { match, missingEntries: lineage.slice(length) };
  }
  return { match: null, missingEntries: [...lineage] };
}

function addEntry(index: TaxonIndex, entry: LineageEntry, parentId: string | null): Taxon {
  const taxon = buildTaxon(entry, parentId);
  // A reused parent can have a lower rank than the lineage states. `other` is allowed anywhere.
  if (index.findViolation(taxon)) taxon.rank = 'other';
  index.putTaxon(taxon);
  return taxon;
}
