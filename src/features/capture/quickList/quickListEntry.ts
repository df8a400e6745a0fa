import { getDistanceM } from '@/core/coordinates/distance';
import { HOUR_MS } from '@/core/datetime/durations';
import { getDatePart } from '@/core/datetime/observedAt';
import { getEpochMs } from '@/core/datetime/sightingTime';
import type { SightingIds } from '@/db/observations/taxonSightings';
import type { SightingInput } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';

/** Positions within this distance belong to one site. */
export const SITE_RADIUS_M = 250;
const MAX_REPEAT_INTERVAL_MS = HOUR_MS;

export interface EntryContent {
  /** Unlike `sightingId`, it stays the same when Undo restores a removed entry. */
  id: string;
  taxon: TaxonSummary;
  sighting: SightingInput;
}

export interface QuickListEntry extends EntryContent, SightingIds {}

export function applyCount(entry: QuickListEntry, individualCount: number | null): QuickListEntry {
  return { ...entry, sighting: { ...entry.sighting, individualCount } };
}

/** True when `later` adds an individual to `earlier`, and needs no time and position of its own. */
export function isRepeat(earlier: EntryContent, later: EntryContent): boolean {
  return (
    earlier.taxon.id === later.taxon.id &&
    getDistanceM(earlier.sighting, later.sighting) <= SITE_RADIUS_M &&
    getDatePart(earlier.sighting.observedAt) === getDatePart(later.sighting.observedAt) &&
    getEpochMs(later.sighting) - getEpochMs(earlier.sighting) <= MAX_REPEAT_INTERVAL_MS
  );
}
