import { useState } from 'react';

import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { Position } from '@/types/position';

import { getAccuratePosition } from '../instantSighting';
import { useHasElapsed } from '../useHasElapsed';

export const FIRST_FIX_TIMEOUT_MS = 1000;

interface SortOrigin {
  /** Undefined while waiting for the first fix; null when none arrived in time. */
  origin: Position | null | undefined;
  /** Sorts by a fix that arrived after the timeout. Null without such a fix. */
  applyLateFix: (() => void) | null;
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
  return { origin, applyLateFix: origin === null && position ? () => setOrigin(position) : null };
}
