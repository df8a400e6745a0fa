import type { Media } from './media';
import type { TaxonSummary } from './taxon';

/** The fields of an observation that the user can edit. */
export interface ObservationInput {
  taxonId: string | null;
  commonNames: string[];
  notesMd: string;
}

export interface Observation extends ObservationInput {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** What a tile or a list row displays. */
export interface ObservationSummary {
  id: string;
  taxon: TaxonSummary | null;
  commonNames: string[];
  lastObservedAt: string;
  sightingCount: number;
  coverThumbUri: string | null;
}

export interface ObservationDetail extends Observation, ObservationSummary {
  firstObservedAt: string;
  media: Media[];
}

/** Selects observations and sightings. An empty filter selects the whole notebook. */
export interface ObservationFilter {
  observationId?: string | undefined;
  /** Selects this taxon and its descendants. */
  taxonId?: string | undefined;
  /** Selects this taxon without its descendants. */
  exactTaxonId?: string | undefined;
  isUnidentified?: boolean | undefined;
  text?: string | undefined;
  /** `YYYY-MM-DD`, inclusive. */
  fromDate?: string | undefined;
  /** `YYYY-MM-DD`, inclusive. */
  toDate?: string | undefined;
}
