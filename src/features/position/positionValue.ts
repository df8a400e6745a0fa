import * as v from 'valibot';

import { positionSchema } from '@/core/coordinates/positionSchema';
import { MINUTE_MS } from '@/core/datetime/durations';
import {
  type LocationFix,
  type Position,
  POSITION_SOURCES,
  type SightingPosition,
} from '@/types/position';

import { getErrorRadiusM } from './tracker/fixSelection';

const TARGET_ACCURACY_M = 10;
export const REFINEMENT_TIMEOUT_MS = 15_000;

/** The longest interval over which a fix is assumed to describe the same position. */
export const MAX_FIX_OFFSET_MS = 10 * MINUTE_MS;

export const positionValueSchema = v.object({
  position: v.nullable(
    v.object({
      ...positionSchema.entries,
      accuracyM: v.nullable(v.number()),
      source: v.picklist(POSITION_SOURCES),
    }),
  ),
  /** When the user was at a `gps` position, in epoch milliseconds; null for other sources. */
  fixTimestamp: v.nullable(v.number()),
  /** When the form began to accept fixes, in epoch milliseconds; null if it accepts none. */
  searchStartedAt: v.nullable(v.number()),
});

/** The position fields of a form. */
export type PositionValue = v.InferOutput<typeof positionValueSchema>;

export function createGpsPosition({ lat, lon, accuracyM }: LocationFix): SightingPosition {
  return { lat, lon, accuracyM, source: 'gps' };
}

export function createManualPosition({ lat, lon }: Position): SightingPosition {
  return { lat, lon, accuracyM: null, source: 'manual' };
}

export function setGpsPosition<Value extends PositionValue>(value: Value, fix: LocationFix): Value {
  return { ...value, position: createGpsPosition(fix), fixTimestamp: fix.timestamp };
}

export function setManualPosition<Value extends PositionValue>(
  value: Value,
  position: Position,
): Value {
  return { ...value, position: createManualPosition(position), fixTimestamp: null };
}

export function restartSearch<Value extends PositionValue>(value: Value): Value {
  return { ...value, searchStartedAt: Date.now() };
}

/** Returns `value` itself when the rules for automatic fixes reject `fix`. */
export function applyFix<Value extends PositionValue>(
  value: Value,
  fix: LocationFix | null,
): Value {
  return fix && isFixAccepted(value, fix) ? setGpsPosition(value, fix) : value;
}

function isFixAccepted({ position, searchStartedAt }: PositionValue, fix: LocationFix): boolean {
  if (searchStartedAt === null) return false;
  const elapsedMs = fix.timestamp - searchStartedAt;
  if (position === null) return elapsedMs <= MAX_FIX_OFFSET_MS;

  const isRefining =
    position.source === 'gps' &&
    getErrorRadiusM(position) > TARGET_ACCURACY_M &&
    elapsedMs <= REFINEMENT_TIMEOUT_MS;
  return isRefining && getErrorRadiusM(fix) < getErrorRadiusM(position);
}
