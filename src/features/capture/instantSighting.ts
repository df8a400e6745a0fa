import { getSightingTime } from '@/core/datetime/sightingTime';
import { isPoorAccuracy } from '@/features/position/positionNotice';
import { createGpsPosition } from '@/features/position/positionValue';
import type { LocationFix, SightingPosition } from '@/types/position';
import type { SightingInput, SightingTime } from '@/types/sighting';

/** Returns null unless `fix` is accurate enough to be saved without the user's review. */
export function getAccuratePosition(fix: LocationFix | null): SightingPosition | null {
  return fix && !isPoorAccuracy(fix.accuracyM) ? createGpsPosition(fix) : null;
}

export function createInstantSighting(
  position: SightingPosition,
  time: SightingTime = getSightingTime(),
): SightingInput {
  return { ...time, ...position, individualCount: null, note: null };
}
