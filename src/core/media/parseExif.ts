import { parseObservedAt } from '@/core/datetime/observedAt';
import type { Position } from '@/types/position';

/** The flat tag dictionary that expo-image-picker returns. */
export type PickerExif = Record<string, unknown>;

export interface PhotoMetadata {
  position: Position | null;
  accuracyM: number | null;
  /** Local wall-clock time, in the format of `observedAt`. */
  capturedAt: string | null;
  utcOffsetMinutes: number | null;
}

const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)/;

/** An absent or malformed tag gives null. */
export function parseExif(pickerExif: PickerExif | null | undefined): PhotoMetadata {
  const tags = pickerExif ?? {};
  const position = parseGpsPosition(tags);
  const accuracyM = parseNumber(tags.GPSHPositioningError);
  const capturedAt = parseDateTime(tags.DateTimeOriginal);
  return {
    position,
    accuracyM: position && accuracyM !== null && accuracyM > 0 ? accuracyM : null,
    capturedAt,
    utcOffsetMinutes: capturedAt === null ? null : parseOffset(tags.OffsetTimeOriginal),
  };
}

function parseGpsPosition(tags: PickerExif): Position | null {
  const lat = parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lon = parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null;
  // Cameras without a fix write 0/0, and so does Android when it redacts a position.
  return lat === 0 && lon === 0 ? null : { lat, lon };
}

/** iOS reports an unsigned value and Android a signed one, each with its hemisphere. */
function parseCoordinate(value: unknown, hemisphere: unknown): number | null {
  const degrees = parseNumber(value);
  if (degrees === null) return null;
  return degrees > 0 && /^[SW]/i.test(readText(hemisphere)) ? -degrees : degrees;
}

/** Accepts a number, decimal text or a rational (`n/d`). */
function parseNumber(value: unknown): number | null {
  const [numerator = '', denominator = '1'] = readText(value).split('/');
  const quotient = Number(numerator) / Number(denominator);
  return numerator !== '' && Number.isFinite(quotient) ? quotient : null;
}

function parseDateTime(value: unknown): string | null {
  const match = DATE_TIME_PATTERN.exec(readText(value));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const capturedAt = `${year}-${month}-${day}T${time}`;
  return parseObservedAt(capturedAt) ? capturedAt : null;
}

function parseOffset(value: unknown): number | null {
  const match = OFFSET_PATTERN.exec(readText(value));
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  const totalMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' && totalMinutes > 0 ? -totalMinutes : totalMinutes;
}

function readText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}
