import type { Position } from '@/types/position';

import { type CoordinateFailure, createFailure } from './coordinateError';
import { convertToWgs84 } from './lv95';
import {
  type CoordinateResult,
  parseEasting,
  parseLatitude,
  parseLongitude,
  parseNorthing,
} from './parseCoordinate';

export type PositionResult = { ok: true; position: Position } | CoordinateFailure;

export function parseWgs84Pair(latitudeText: string, longitudeText: string): PositionResult {
  const latitude = parseLatitude(latitudeText);
  const longitude = parseLongitude(longitudeText);
  if (!latitude.ok || !longitude.ok) return getPairFailure([latitude, longitude]);
  return { ok: true, position: { lat: latitude.value, lon: longitude.value } };
}

export function parseSwissPair(eastingText: string, northingText: string): PositionResult {
  const easting = parseEasting(eastingText);
  const northing = parseNorthing(northingText);
  if (!easting.ok || !northing.ok) return getPairFailure([easting, northing]);
  // Beside an LV95 coordinate, six digits mean a dropped digit and not LV03.
  if (easting.isLv03 !== northing.isLv03) {
    return createFailure(easting.isLv03 ? 'eastingRange' : 'northingRange');
  }
  return {
    ok: true,
    position: convertToWgs84({ easting: easting.value, northing: northing.value }),
  };
}

/** A range error is meaningful only when both texts are coordinates. */
function getPairFailure(results: CoordinateResult[]): CoordinateFailure {
  const errors = results.flatMap((result) => (result.ok ? [] : [result.error]));
  const [firstError] = errors;
  return createFailure(firstError && !errors.includes('unreadable') ? firstError : 'unreadable');
}
