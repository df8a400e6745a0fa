import type { LocalizedNames, Rank } from '@/types/taxon';

import { collapseWhitespace } from '../text/whitespace';

/** A lineage lists its entries from the highest rank to the lowest, and may skip ranks. */
export interface LineageEntry {
  name: string;
  /** `other` also stands for an unknown rank. */
  rank: Rank;
  externalKey?: string | null;
  commonNames?: LocalizedNames;
}

const GENUS = '[A-Z][a-zë]+';
const EPITHET = '[a-zë][a-zë-]+';
const AUTHORSHIP = '(?:(?:de|van|von) )?[(A-ZÀ-Þ][^/×]*';
const UNDETERMINED_SPECIES = new RegExp(`^(${GENUS}) (?:spp?|spec)\\.?$`);
const SPECIES_NAME = new RegExp(
  `^(${GENUS}) ((?:× ?|x )?${EPITHET})( (?:(?:subsp|ssp|var|f)\\. )?${EPITHET})??(?: ${AUTHORSHIP})?$`,
);
const SUPRAGENERIC_SUFFIX = /(?:idae|inae|aceae|formes)$/;

/** Returns the part of a lineage that `scientificName` itself states, without the authorship. */
export function inferLineage(scientificName: string): LineageEntry[] {
  const name = collapseWhitespace(scientificName);

  const [, groupName] = UNDETERMINED_SPECIES.exec(name) ?? [];
  if (groupName) {
    return [{ name: groupName, rank: SUPRAGENERIC_SUFFIX.test(groupName) ? 'other' : 'genus' }];
  }

  const [, genus, epithet, infraspecificPart] = SPECIES_NAME.exec(name) ?? [];
  if (!genus) return [{ name, rank: 'other' }];

  const binomial = `${genus} ${epithet}`;
  const lineage: LineageEntry[] = [
    { name: genus, rank: 'genus' },
    { name: binomial, rank: 'species' },
  ];
  if (infraspecificPart) lineage.push({ name: binomial + infraspecificPart, rank: 'other' });
  return lineage;
}

/** The rank to preselect for a name that the user typed. */
export function suggestRank(name: string): Rank {
  if (/^\S+(?:idae|aceae)$/.test(name)) return 'family';
  const isInfraspecific = inferLineage(name).at(-2)?.rank === 'species';
  return isInfraspecific ? 'other' : 'species';
}
