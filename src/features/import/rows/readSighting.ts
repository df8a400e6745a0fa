import { unescapeFormula } from '@/core/csv/formulaEscape';
import { POSITION_SOURCES } from '@/types/position';
import type { SightingInput } from '@/types/sighting';

import type { DateOrder, Field } from '../table/fields';
import type { Layout, ReadField } from '../table/layout';
import { parseCount, parseDistanceM } from '../values/numberText';
import { isRowProblem, type RowProblem } from './importRecord';
import { readPosition } from './readPosition';
import { readTime } from './readTime';

/** eBird and ornitho write X for "present, not counted". */
const PRESENT = /^(?:present|x|×)$/i;
const ABSENT = /^absent$/i;

export interface RowContent {
  layout: Layout;
  cells: readonly string[];
  readField: ReadField;
}

export function readSighting(row: RowContent, dateOrder: DateOrder): SightingInput | RowProblem {
  const { layout, readField } = row;
  const isDryasExport = layout.format?.id === 'dryas';

  const time = readTime(readField, { dateOrder, isMidnightDateOnly: !isDryasExport });
  if (isRowProblem(time)) return time;
  const position = readPosition(readField, layout.coordinateFormat);
  if (isRowProblem(position)) return position;

  const count = parseCount(readField('count'));
  if (isAbsence(row, count)) return { reason: 'absence' };

  const accuracyField = readField('privateNorth') ? 'privateAccuracy' : 'accuracy';
  const accuracyText = readField(accuracyField);
  // In a Dryas export, a comma is always the decimal separator.
  const accuracyM = parseDistanceM(isDryasExport ? accuracyText.replace(',', '.') : accuracyText);

  const noteLines = [
    isDryasExport ? readExportedText(row, 'note') : readField('note').replace(/\r\n?/g, '\n'),
  ];
  // An optional value that cannot be stored, such as the count "10-20", is kept as text.
  if (!time.observedAt.includes('T')) noteLines.push(quoteField(row, 'time'));
  if (!count && !PRESENT.test(readField('count'))) noteLines.push(quoteField(row, 'count'));
  if (accuracyM === null) noteLines.push(quoteField(row, accuracyField));

  const sourceText = readField('positionSource');
  return {
    observedAt: time.observedAt,
    utcOffsetMinutes: time.utcOffsetMinutes,
    lat: position.lat,
    lon: position.lon,
    accuracyM: accuracyM || null,
    source:
      POSITION_SOURCES.find((source) => source === sourceText) ?? (accuracyM ? 'gps' : 'manual'),
    individualCount: count || null,
    note: noteLines.filter(Boolean).join('\n') || null,
  };
}

/** Returns the user's text from a Dryas export exactly as it was, with its surrounding spaces. */
export function readExportedText({ layout, cells, readField }: RowContent, field: Field): string {
  const columnIndex = layout.columnIndexes[field]?.[0];
  if (columnIndex === undefined || readField(field) === '') return '';
  return unescapeFormula(cells[columnIndex] ?? '');
}

/** The recognized formats define a count of 0 as an absence. In a user's sheet it can mean uncounted. */
function isAbsence({ layout, readField }: RowContent, count: number | null): boolean {
  const status = readField('status');
  return ABSENT.test(status) || (count === 0 && layout.format !== null && !PRESENT.test(status));
}

function quoteField({ layout, readField }: RowContent, field: Field): string {
  const columnIndex = layout.columnIndexes[field]?.[0];
  if (columnIndex === undefined || readField(field) === '') return '';
  return `${layout.columnNames[columnIndex]}: ${readField(field)}`;
}
