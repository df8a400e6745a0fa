import { useState } from 'react';

import { useHasElapsed } from '@/components/useHasElapsed';
import { getDistanceM } from '@/core/coordinates/distance';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { Position } from '@/types/position';

import { getAccuratePosition } from '../instantSighting';

export const FIRST_FIX_TIMEOUT_MS = 1000;
const MAX_ORIGIN_DISTANCE_M = 100;

interface SortOrigin {
  /** Undefined while waiting for the first fix; null when none arrived in time. */
  origin: Position | null | undefined;
  /** Sorts by the current fix. Null without a fix, and while the user is near `origin`. */
  updateOrigin: (() => void) | null;
}

/** Once set, `origin` changes only on request, so that no fix reorders rows that are visible. */
export function useSortOrigin(): SortOrigin {
  const { access, fix } = useCurrentPosition();
  const hasTimedOut = useHasElapsed(FIRST_FIX_TIMEOUT_MS);
  const [origin, setOrigin] = useState<Position | null>();
  const position = getAccuratePosition(fix);

  if (origin === undefined && (position || hasTimedOut || isLocationBlocked(access))) {
    setOrigin(position);
  }
  if (origin === undefined || position === null) return { origin, updateOrigin: null };

  const isOutdated = origin === null || getDistanceM(origin, position) > MAX_ORIGIN_DISTANCE_M;
  return { origin, updateOrigin: isOutdated ? () => setOrigin(position) : null };
}
