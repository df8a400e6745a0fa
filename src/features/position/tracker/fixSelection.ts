import { getDistanceM } from '@/core/coordinates/distance';
import type { LocationFix } from '@/types/position';

export const MAX_FIX_AGE_MS = 30_000;

/** Shorter than `MAX_FIX_AGE_MS`, so that a retained fix is replaced before it expires. */
const MAX_RETENTION_MS = 15_000;

export function isFixFresh(fix: LocationFix): boolean {
  return Date.now() - fix.timestamp <= MAX_FIX_AGE_MS;
}

/** An unknown accuracy ranks below every known one. */
export function getErrorRadiusM({ accuracyM }: Pick<LocationFix, 'accuracyM'>): number {
  return accuracyM ?? Infinity;
}

/**
 * Estimates where the user is now. A recent, more accurate fix is retained until `nextFix` shows
 * that the user has moved away from it.
 */
export function selectCurrentFix(
  previousFix: LocationFix | null,
  nextFix: LocationFix,
): LocationFix {
  if (!previousFix) return nextFix;
  if (nextFix.timestamp < previousFix.timestamp) return previousFix;
  const isRecent = nextFix.timestamp - previousFix.timestamp < MAX_RETENTION_MS;
  const isMoreAccurate = getErrorRadiusM(previousFix) < getErrorRadiusM(nextFix);
  const hasMoved = getDistanceM(previousFix, nextFix) > getErrorRadiusM(nextFix);
  return isRecent && isMoreAccurate && !hasMoved ? previousFix : nextFix;
}
