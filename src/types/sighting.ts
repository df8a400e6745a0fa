import type { SightingPosition } from './position';

export const MAX_INDIVIDUAL_COUNT = 999_999;

export interface SightingTime {
  /** Local wall-clock time (`2026-03-31T23:30:00`), or a date alone (`2026-03-31`). */
  observedAt: string;
  /** Minutes east of UTC; null when unknown. */
  utcOffsetMinutes: number | null;
}

/** The fields of a sighting that the user can edit. */
export interface SightingInput extends SightingTime, SightingPosition {
  individualCount: number | null;
  note: string | null;
}

export interface Sighting extends SightingInput {
  id: string;
  observationId: string;
  /** Identifies the source row of an imported sighting, so that a second import skips it. */
  importKey: string | null;
  createdAt: string;
  updatedAt: string;
}
