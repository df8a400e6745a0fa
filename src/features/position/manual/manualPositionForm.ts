import type { CoordinateError } from '@/core/coordinates/coordinateError';
import { getDistanceM } from '@/core/coordinates/distance';
import { formatPosition } from '@/core/coordinates/formatPosition';
import { replaceLetterOWithW } from '@/core/coordinates/hemispheres';
import {
  parseEasting,
  parseLatitude,
  parseLongitude,
  parseNorthing,
} from '@/core/coordinates/parseCoordinate';
import { parseSwissPair, parseWgs84Pair, type PositionResult } from '@/core/coordinates/parsePair';
import { parsePosition } from '@/core/coordinates/parsePosition';
import type { Position } from '@/types/position';
import type { CoordinateFormat, Language } from '@/types/settings';

export const FIELD_NAMES = {
  wgs84: ['latitude', 'longitude'],
  lv95: ['easting', 'northing'],
} as const;

export type CoordinateFieldName = (typeof FIELD_NAMES)[CoordinateFormat][number];

export interface ManualPositionValues extends Record<CoordinateFieldName, string> {
  format: CoordinateFormat;
  /** The unrounded position that the fields display; null after the user types. */
  exactPosition: Position | null;
}

const FIELD_PARSERS = {
  latitude: parseLatitude,
  longitude: parseLongitude,
  easting: parseEasting,
  northing: parseNorthing,
};

/** Falls back to WGS84 when `position` is outside the Swiss range. */
export function createManualValues(
  position: Position | null,
  format: CoordinateFormat,
): ManualPositionValues {
  const values = {
    format,
    exactPosition: position,
    latitude: '',
    longitude: '',
    easting: '',
    northing: '',
  };
  if (!position) return values;

  const [latitude, longitude] = formatPosition(position, 'wgs84').coordinates;
  const {
    coordinates: [easting, northing],
    isFallback,
  } = formatPosition(position, 'lv95');
  return isFallback
    ? { ...values, latitude, longitude, format: 'wgs84' }
    : { ...values, latitude, longitude, easting, northing };
}

/** Converts a valid position. Text that cannot be converted stays in its own format's fields. */
export function changeFormat(
  values: ManualPositionValues,
  format: CoordinateFormat,
): ManualPositionValues {
  const position = readPosition(values);
  if (!position) return { ...values, format };
  const convertedValues = createManualValues(position, format);
  return convertedValues.format === format
    ? convertedValues
    : { ...convertedValues, format, exactPosition: null };
}

export function readPosition(values: ManualPositionValues): Position | null {
  if (values.exactPosition) return values.exactPosition;
  const pairResults = FIELD_NAMES[values.format].map((name) =>
    parsePairInField(name, values[name]),
  );
  return (
    [parseFields(values), ...pairResults].find((result) => result?.ok === true)?.position ?? null
  );
}

/** Returns null when `text` is a single coordinate of the field, whether in range or not. */
export function parsePairInField(name: CoordinateFieldName, text: string): PositionResult | null {
  const result = FIELD_PARSERS[name](text);
  return !result.ok && result.error === 'unreadable' ? parsePosition(text) : null;
}

/** An empty field has no error. */
export function getFieldError(
  values: ManualPositionValues,
  name: CoordinateFieldName,
): CoordinateError | null {
  if (readPosition(values)) return null;
  const rangeError = `${name}Range` as const;

  const pairResult = parsePairInField(name, values[name]);
  if (pairResult && !pairResult.ok) {
    // `incomplete` here means a single coordinate of the other format.
    return pairResult.error === 'incomplete' ? rangeError : pairResult.error;
  }

  const result = FIELD_PARSERS[name](values[name]);
  if (!result.ok) return result.error === 'empty' ? null : result.error;

  const fieldsResult = parseFields(values);
  return !fieldsResult.ok && fieldsResult.error === rangeError ? rangeError : null;
}

/** A change of format alone is no input. */
export function hasUnsavedInput(
  values: ManualPositionValues,
  initialPosition: Position | null,
): boolean {
  const position = readPosition(values);
  if (position && initialPosition) return getDistanceM(position, initialPosition) > 0;
  return FIELD_NAMES[values.format].some((name) => values[name] !== '');
}

/** True for text that further typing can make valid, such as `-`, `46.` and `2 63`. */
export function isPartialInput(format: CoordinateFormat, text: string): boolean {
  const minDigitCount = format === 'lv95' ? 7 : 1;
  const digitCount = text.replace(/\D/g, '').length;
  return /[-+.,\s]$/.test(text) || (digitCount > 0 && digitCount < minDigitCount);
}

export function translateHemisphere(text: string, language: Language): string {
  const isRomanceLanguage = language === 'fr' || language === 'it';
  return isRomanceLanguage ? replaceLetterOWithW(text) : text;
}

function parseFields(values: ManualPositionValues): PositionResult {
  return values.format === 'lv95'
    ? parseSwissPair(values.easting, values.northing)
    : parseWgs84Pair(values.latitude, values.longitude);
}
