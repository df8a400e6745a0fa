import { type CoordinateFailure, createFailure } from './coordinateError';
import { abbreviateHemispheres } from './hemispheres';
import { isInLv95Range, type Lv95Position } from './lv95';
import { normalizeCoordinateText } from './normalizeCoordinateText';

export type CoordinateResult = { ok: true; value: number } | CoordinateFailure;

type GridCoordinateResult = { ok: true; value: number; isLv03: boolean } | CoordinateFailure;

const MAX_COORDINATE_LENGTH = 60;

const ANGLE_AXES = {
  latitude: {
    maxDegrees: 90,
    hemispheres: 'NS',
    label: /^(LAT(ITUDE|ITUDINE)?|BREITE(NGRAD)?)\.? ?[:=]? ?/,
  },
  // O is the German "Ost".
  longitude: {
    maxDegrees: 180,
    hemispheres: 'EOW',
    label: /^(LONG?(ITUDE|ITUDINE)?|LNG|LÄNGE(NGRAD)?)\.? ?[:=]? ?/,
  },
};

/** LV03 calls the easting Y and the northing X, and omits the leading 2 and 1. */
const GRID_AXES = {
  easting: { lv03Offset: 2_000_000, label: /^(EAST|OST|EST|[EOY]) ?[:=]? ?| ?[EO]$/ },
  northing: { lv03Offset: 1_000_000, label: /^(NORTH|NORD|[NX]) ?[:=]? ?| ?N$/ },
};

const PLAIN_DECIMAL = /^-?\d+(?:[.,]\d+)?$/;
/** Spreadsheets write values near zero in this form: `5E-04`. */
const SMALL_EXPONENTIAL = /^-?\d(?:[.,]\d+)?E-\d+$/;
/** Groups: leading hemisphere, sign, magnitude, trailing hemisphere. */
const SIGNED_ANGLE = /^(?:([NSEOW]) ?:? ?)?([+-])? ?([\d.].*?) ?([NSEOW])?$/;
/** Groups: degrees, minutes, seconds. Only the last one can have a fraction. */
const ANGLE_PATTERNS = [
  /^(\d+(?:[.,]\d+)?|\.\d+) ?°?$/,
  /^(\d{1,3})(?: ?[°:] ?| )(\d{1,2}(?:[.,]\d+)?) ?'?$/,
  /^(\d{1,3})(?: ?[°:] ?| )(\d{1,2})(?: ?[':] ?| )(\d{1,2}(?:[.,]\d+)?) ?"?$/,
];
/** Groups: whole metres, thousands separator, fraction. */
const GRID_METRES = /^(-?\d{1,3}([ ',.])\d{3}(?:\2\d{3})*|-?\d+)(?:[.,](\d+))?(?: ?M)?$/;

export function parseLatitude(text: string): CoordinateResult {
  return parseAngle(text, 'latitude');
}

export function parseLongitude(text: string): CoordinateResult {
  return parseAngle(text, 'longitude');
}

/** Accepts LV95 and LV03, and returns LV95. */
export function parseEasting(text: string): GridCoordinateResult {
  return parseGridCoordinate(text, 'easting');
}

/** Accepts LV95 and LV03, and returns LV95. */
export function parseNorthing(text: string): GridCoordinateResult {
  return parseGridCoordinate(text, 'northing');
}

function parseAngle(text: string, axis: keyof typeof ANGLE_AXES): CoordinateResult {
  // An import parses two plain decimals for each row, so they skip the general parser.
  const result = PLAIN_DECIMAL.test(text)
    ? { ok: true as const, value: parseDecimal(text) }
    : parseFormattedAngle(text, axis);
  const isOutOfRange = result.ok && Math.abs(result.value) > ANGLE_AXES[axis].maxDegrees;
  return isOutOfRange ? createFailure(`${axis}Range`) : result;
}

function parseFormattedAngle(rawText: string, axis: keyof typeof ANGLE_AXES): CoordinateResult {
  if (rawText.length > MAX_COORDINATE_LENGTH) return createFailure('unreadable');
  const text = normalizeCoordinateText(rawText);
  if (text === '') return createFailure('empty');
  if (SMALL_EXPONENTIAL.test(text)) return { ok: true, value: parseDecimal(text) };

  const { label, hemispheres } = ANGLE_AXES[axis];
  const [, prefix, sign, magnitudeText = '', suffix] =
    SIGNED_ANGLE.exec(abbreviateHemispheres(text.replace(label, ''))) ?? [];
  const match = ANGLE_PATTERNS.map((pattern) => pattern.exec(magnitudeText)).find(Boolean);
  if (!match || (prefix && suffix)) return createFailure('unreadable');

  const [degrees = 0, minutes = 0, seconds = 0] = match.slice(1).map(parseDecimal);
  if (minutes >= 60 || seconds >= 60) return createFailure('minutesRange');

  const hemisphere = prefix ?? suffix;
  const hemisphereSign = hemisphere === 'S' || hemisphere === 'W' ? '-' : '+';
  const effectiveSign = sign ?? hemisphereSign;
  if (hemisphere && (!hemispheres.includes(hemisphere) || effectiveSign !== hemisphereSign)) {
    return createFailure('hemisphere');
  }

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return { ok: true, value: effectiveSign === '-' ? -magnitude : magnitude };
}

function parseGridCoordinate(rawText: string, axis: keyof Lv95Position): GridCoordinateResult {
  if (rawText.length > MAX_COORDINATE_LENGTH) return createFailure('unreadable');
  const text = normalizeCoordinateText(rawText);
  if (text === '') return createFailure('empty');

  const { label, lv03Offset } = GRID_AXES[axis];
  const [, wholeMetres, , fraction = '0'] = GRID_METRES.exec(text.replace(label, '')) ?? [];
  if (wholeMetres === undefined) return createFailure('unreadable');

  const metres = Number(`${wholeMetres.replace(/[ ',.]/g, '')}.${fraction}`);
  const isLv03 = metres < lv03Offset;
  const value = isLv03 ? metres + lv03Offset : metres;
  return isInLv95Range(axis, value) ? { ok: true, value, isLv03 } : createFailure(`${axis}Range`);
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}
