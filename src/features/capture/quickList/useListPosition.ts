import { useState } from 'react';

import { isPoorAccuracy } from '@/features/position/positionNotice';
import { createGpsPosition } from '@/features/position/positionValue';
import type { LocationFix, SightingPosition } from '@/types/position';

import { getAccuratePosition } from '../instantSighting';

export interface ListPosition {
  /** Null while the list follows the GPS. */
  manualPosition: SightingPosition | null;
  /** The position of a new entry, or null when the user must decide. */
  resolvePosition: (fix: LocationFix | null) => SightingPosition | null;
  /**
   * A manual position applies to all later entries. A GPS position makes the list follow the GPS,
   * and a poor one also accepts later poor fixes.
   */
  applyChoice: (position: SightingPosition) => void;
}

export function useListPosition(): ListPosition {
  const [choice, setChoice] = useState<SightingPosition | null>(null);
  const manualPosition = choice?.source === 'manual' ? choice : null;
  const acceptsPoorFix = choice !== null && isPoorAccuracy(choice.accuracyM);

  function resolvePosition(fix: LocationFix | null): SightingPosition | null {
    if (manualPosition) return manualPosition;
    return fix && acceptsPoorFix ? createGpsPosition(fix) : getAccuratePosition(fix);
  }

  return { manualPosition, resolvePosition, applyChoice: setChoice };
}
