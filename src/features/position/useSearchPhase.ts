import { useSyncExternalStore } from 'react';

import { MAX_FIX_OFFSET_MS, REFINEMENT_TIMEOUT_MS } from './positionValue';

/** A form accepts better fixes while `refining`, and only a first fix once `timedOut`. */
export type SearchPhase = 'inactive' | 'refining' | 'timedOut' | 'expired';

const CLOCK_INTERVAL_MS = 1000;

export function useSearchPhase(searchStartedAt: number | null): SearchPhase {
  return useSyncExternalStore(subscribeToClock, () => getSearchPhase(searchStartedAt));
}

function getSearchPhase(searchStartedAt: number | null): SearchPhase {
  if (searchStartedAt === null) return 'inactive';
  const elapsedMs = Date.now() - searchStartedAt;
  if (elapsedMs < REFINEMENT_TIMEOUT_MS) return 'refining';
  return elapsedMs <= MAX_FIX_OFFSET_MS ? 'timedOut' : 'expired';
}

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(interval);
}
