import type { LineageEntry } from '@/core/taxonomy/lineage';
import type { SightingInput } from '@/types/sighting';

export interface Identification {
  /** As written in the file. */
  scientificName: string | null;
  commonNames: string[];
  /** Ends at the species, or at the group for a name above species rank. Empty without a name. */
  lineage: LineageEntry[];
}

/** One row of a file, as a sighting. */
export interface ImportRecord extends SightingInput, Identification {
  line: number;
  importKey: string;
  /** The source has randomized the position. */
  isObscured: boolean;
  /** Only a Dryas export has these. */
  origin: RecordOrigin | null;
}

export interface RecordOrigin {
  sightingId: string | null;
  observationId: string | null;
  observationNotes: string;
}

export type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'serialDate'
  | 'futureDate'
  | 'missingPosition'
  | 'invalidPosition'
  | 'positionOutOfRange'
  | 'absence'
  | 'strayQuote'
  | 'extraCells'
  | 'rowTooLong';

export interface RowProblem {
  reason: SkipReason;
  /** The text that could not be used. */
  value?: string;
}

export interface SkippedRow extends RowProblem {
  line: number;
}

export function isRowProblem(result: object): result is RowProblem {
  return 'reason' in result;
}
