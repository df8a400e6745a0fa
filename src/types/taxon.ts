import type { Language } from './settings';

/** From highest to lowest. `other` has no level and is allowed anywhere in the tree. */
export const RANKS = [
  'kingdom',
  'phylum',
  'class',
  'order',
  'family',
  'genus',
  'species',
  'other',
] as const;

export type Rank = (typeof RANKS)[number];

export type LocalizedNames = Partial<Record<Language, string>>;

/** The fields that are needed to display a taxon. */
export interface TaxonSummary {
  id: string;
  name: string;
  rank: Rank;
  commonNames: LocalizedNames;
}

export interface Taxon extends TaxonSummary {
  parentId: string | null;
  isStarter: boolean;
  /** GBIF usage key. */
  externalKey: string | null;
  createdAt: string;
  updatedAt: string;
}
