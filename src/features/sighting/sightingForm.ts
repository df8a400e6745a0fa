import * as v from 'valibot';

import { parseObservedAt } from '@/core/datetime/observedAt';
import { getEpochMs, getSightingTime, isFutureTime } from '@/core/datetime/sightingTime';
import type { PhotoMetadata } from '@/core/media/parseExif';
import {
  applyFix,
  MAX_FIX_OFFSET_MS,
  positionValueSchema,
} from '@/features/position/positionValue';
import type { LocationFix } from '@/types/position';
import type { SightingInput } from '@/types/sighting';

export const sightingFormSchema = v.object({
  ...positionValueSchema.entries,
  observedAt: v.pipe(
    v.string(),
    v.check((text) => parseObservedAt(text) !== null),
  ),
  utcOffsetMinutes: v.nullable(v.number()),
  individualCount: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1))),
  isPhotoPositionMissing: v.boolean(),
  isPhotoDateMissing: v.boolean(),
});

/** Plain JSON, because drafts persist it. */
export type SightingFormValue = v.InferOutput<typeof sightingFormSchema>;

export type SightingError = 'positionRequired' | 'futureTime';

/** A sighting now and here. */
export function createSightingForm(fix: LocationFix | null): SightingFormValue {
  const value: SightingFormValue = {
    ...getSightingTime(),
    position: null,
    fixTimestamp: null,
    searchStartedAt: Date.now(),
    individualCount: null,
    isPhotoPositionMissing: false,
    isPhotoDateMissing: false,
  };
  return applyFix(value, fix);
}

/** Falls back to the current time and to `fix` for what the photo lacks. */
export function createPhotoSightingForm(
  { position, accuracyM, capturedAt, utcOffsetMinutes }: PhotoMetadata,
  fix: LocationFix | null,
): SightingFormValue {
  return {
    ...createSightingForm(fix),
    ...(capturedAt !== null && { observedAt: capturedAt, utcOffsetMinutes }),
    ...(position && {
      position: { ...position, accuracyM, source: 'exif' },
      fixTimestamp: null,
      searchStartedAt: null,
    }),
    isPhotoPositionMissing: position === null,
    isPhotoDateMissing: capturedAt === null,
  };
}

/** True for a result of `createPhotoSightingForm` whose position the user has not replaced. */
export function isPhotoSighting({ position, isPhotoPositionMissing }: SightingFormValue): boolean {
  return isPhotoPositionMissing ? position?.source !== 'manual' : position?.source === 'exif';
}

/** The form of a saved sighting, which accepts no automatic fix. */
export function convertToSightingForm(sighting: SightingInput): SightingFormValue {
  const { observedAt, utcOffsetMinutes, lat, lon, accuracyM, source, individualCount } = sighting;
  return {
    observedAt,
    utcOffsetMinutes,
    position: { lat, lon, accuracyM, source },
    fixTimestamp: source === 'gps' ? getEpochMs(sighting) : null,
    searchStartedAt: null,
    individualCount,
    isPhotoPositionMissing: false,
    isPhotoDateMissing: false,
  };
}

/** Returns null without a position, and runs no other check. */
export function convertToSightingInput(value: SightingFormValue): SightingInput | null {
  const { observedAt, utcOffsetMinutes, position, individualCount } = value;
  return position && { observedAt, utcOffsetMinutes, ...position, individualCount, note: null };
}

export function getSightingError(value: SightingFormValue): SightingError | null {
  if (value.position === null) return 'positionRequired';
  return isFutureTime(value) ? 'futureTime' : null;
}

/** True when the position is a device fix from another time than the sighting's. */
export function needsPositionConfirmation(value: SightingFormValue): boolean {
  const { fixTimestamp } = value;
  return fixTimestamp !== null && Math.abs(getEpochMs(value) - fixTimestamp) > MAX_FIX_OFFSET_MS;
}
