import type { SightingPosition } from '@/types/position';

import { isLocationBlocked, type LocationAccess } from './tracker/watchLocation';
import type { SearchPhase } from './useSearchPhase';

export type PositionNotice =
  'denied' | 'servicesOff' | 'approximate' | 'poorFix' | 'noFix' | 'expired';

const POOR_ACCURACY_M = 100;

export function isPoorAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}

export function getPositionNotice(
  position: SightingPosition | null,
  access: LocationAccess,
  phase: SearchPhase,
): PositionNotice | null {
  if (phase === 'inactive' || (position && position.source !== 'gps')) return null;

  if (position) {
    if (!isPoorAccuracy(position.accuracyM)) return null;
    if (access === 'approximate') return 'approximate';
    return phase === 'refining' ? null : 'poorFix';
  }

  if (isLocationBlocked(access)) return access;
  if (phase === 'expired') return 'expired';
  if (access === 'approximate') return 'approximate';
  return phase === 'refining' ? null : 'noFix';
}
