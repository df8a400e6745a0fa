import { unescapeFormula } from '@/core/csv/formulaEscape';
import { hasTimeOfDay } from '@/core/datetime/observedAt';
import { POSITION_SOURCES, type PositionSource } from '@/types/position';
import type { SightingInput } from '@/types/sighting';

import { isRowProblem, type RowProblem } from './importRecord';
import { isPositionObscured, readPosition } from './readPosition';
import { readTime } from './readTime';
import type { Field, Notation } from '../table/fields';
import { getColumnName, type Layout, type ReadField } from '../table/layout';
import { detectDecimalSeparator, parseCount, parseDistanceM } from '../values/numberText';

/** eBird and ornitho write X for "present, not counted". */
const PRESENT = /^(?:present|x|×)$/i;
const ABSENT = /^absent$/i;
/** iNaturalist moves an obscured position to a random point in its 0.2° cell. */
const OBSCURED_ACCURACY_M = 30_000;

export interface RowContent {
  layout: Layout;
  cells: readonly string[];
  readField: ReadField;
}

export function readSighting(row: RowContent, notation: Notation): SightingInput | RowProblem {
  const { layout, readField } = row;
  const time = readTime(readField, {
    dateOrder: notation.dateOrder,
    isMidnightDateOnly: !layout.isDryasExport,
  });
  if (isRowProblem(time)) return time;
  const position = readPosition(readField, layout, notation);
  if (isRowProblem(position)) return position;

  // The coordinates reveal whether 1.500 is 1.5 or 1500. A Dryas export never groups digits.
  const decimalSeparator = detectDecimalSeparator(
    readField(layout.isDryasExport ? 'accuracy' : 'north'),
  );
  const accuracyField = readField('privateNorth') ? 'privateAccuracy' : 'accuracy';
  const accuracyM = parseDistanceM(readField(accuracyField), decimalSeparator);
  const count = parseCount(readField('count'), decimalSeparator);
  if (isAbsence(row, count)) return { reason: 'absence' };

  // An optional value that cannot be stored, such as the count "10-20", is kept as text.
  const noteLines = [readNote(row, 'note')];
  if (!hasTimeOfDay(time.observedAt)) {
    noteLines.push(quoteField(row, 'time'), quoteField(row, 'instant'));
  }
  if (!count && !PRESENT.test(readField('count'))) noteLines.push(quoteField(row, 'count'));
  if (accuracyM === null) noteLines.push(quoteField(row, accuracyField));

  const isObscured = isPositionObscured(readField);
  return {
    observedAt: time.observedAt,
    utcOffsetMinutes: time.utcOffsetMinutes,
    lat: position.lat,
    lon: position.lon,
    accuracyM: isObscured ? Math.max(accuracyM ?? 0, OBSCURED_ACCURACY_M) : accuracyM || null,
    source: isObscured ? 'manual' : readPositionSource(readField, accuracyM),
    individualCount: count || null,
    note: noteLines.filter(Boolean).join('\n') || null,
  };
}

/** The text of a Dryas export is restored exactly, with its surrounding spaces. */
export function readNote({ layout, cells, readField }: RowContent, field: Field): string {
  const text = readField(field);
  const columnIndex = layout.columnIndexes[field]?.[0];
  if (text === '' || columnIndex === undefined) return '';
  return layout.isDryasExport
    ? unescapeFormula(cells[columnIndex] ?? '')
    : text.replace(/\r\n?/g, '\n');
}

/** In the app, a manual position has no accuracy. */
function readPositionSource(readField: ReadField, accuracyM: number | null): PositionSource {
  const text = readField('positionSource');
  return POSITION_SOURCES.find((source) => source === text) ?? (accuracyM ? 'gps' : 'manual');
}

/** In a recognized format, a count of 0 is an absence. In a user's sheet it can mean uncounted. */
function isAbsence({ layout, readField }: RowContent, count: number | null): boolean {
  const status = readField('status');
  return ABSENT.test(status) || (count === 0 && layout.format !== null && !PRESENT.test(status));
}

function quoteField({ layout, readField }: RowContent, field: Field): string {
  const text = readField(field);
  return text === '' ? '' : `${getColumnName(layout, field)}: ${text}`;
}
