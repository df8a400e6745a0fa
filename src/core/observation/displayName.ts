import type { ObservationSummary } from '@/types/observation';
import type { Language } from '@/types/settings';
import type { Rank, TaxonSummary } from '@/types/taxon';

export interface DisplayName {
  text: string;
  isItalic: boolean;
}

/** By convention, only the scientific names of genera and species are set in italics. */
export function isItalicRank(rank: Rank): boolean {
  return rank === 'genus' || rank === 'species';
}

export function getTaxonDisplayName(taxon: TaxonSummary, language: Language): DisplayName {
  const commonName = taxon.commonNames[language];
  if (commonName) return { text: commonName, isItalic: false };
  return { text: taxon.name, isItalic: isItalicRank(taxon.rank) };
}

/** Returns null for an observation with neither a common name nor a taxon. */
export function getObservationDisplayName(
  observation: Pick<ObservationSummary, 'commonNames' | 'taxon'>,
  language: Language,
): DisplayName | null {
  const [commonName] = observation.commonNames;
  if (commonName) return { text: commonName, isItalic: false };
  return observation.taxon && getTaxonDisplayName(observation.taxon, language);
}
