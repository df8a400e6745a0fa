import { createFailure } from '@/core/coordinates/coordinateError';
import { replaceLetterOWithW } from '@/core/coordinates/hemispheres';
import { parseSwissPair, parseWgs84Pair, type PositionResult } from '@/core/coordinates/parsePair';
import { parsePosition } from '@/core/coordinates/parsePosition';
import type { Position } from '@/types/position';
import type { CoordinateFormat } from '@/types/settings';

import type { RowProblem } from './importRecord';
import type { Notation } from '../table/fields';
import type { Layout, ReadField } from '../table/layout';
import { expandExponent } from '../values/numberText';

/** A spreadsheet's accounting format writes a negative number like this. */
const BRACKETED_NUMBER = /^\(\d+(?:[.,]\d+)?\)$/;
/** A spreadsheet saves `true` in its own language. */
const TRUE_VALUE = /^(?:true|wahr|vrai|vero|1)$/i;

export function readPosition(
  readField: ReadField,
  { coordinateFormat, isDryasExport }: Layout,
  { letterOHemisphere }: Notation,
): Position | RowProblem {
  const north = readField('privateNorth') || readField('north');
  const east = readField('privateEast') || readField('east');
  if (north === '' || east === '') return { reason: 'missingPosition' };

  const eastText = letterOHemisphere === 'west' ? replaceLetterOWithW(east) : east;
  const northText = north === east ? eastText : north;
  const result = parseCells(expandExponent(northText), expandExponent(eastText), coordinateFormat);
  if (!result.ok) {
    return {
      reason: result.error.endsWith('Range') ? 'positionOutOfRange' : 'invalidPosition',
      value: north === east ? north : `${north} / ${east}`,
    };
  }
  // Devices and databases write 0/0 when they have no position.
  const { position } = result;
  const isPlaceholder = position.lat === 0 && position.lon === 0 && !isDryasExport;
  return isPlaceholder ? { reason: 'missingPosition' } : position;
}

/** True when iNaturalist has randomized the position, and the row lacks the private one. */
export function isPositionObscured(readField: ReadField): boolean {
  return TRUE_VALUE.test(readField('isObscured')) && readField('privateNorth') === '';
}

function parseCells(
  north: string,
  east: string,
  coordinateFormat: CoordinateFormat,
): PositionResult {
  if (BRACKETED_NUMBER.test(north) || BRACKETED_NUMBER.test(east))
    return createFailure('ambiguous');
  const result =
    coordinateFormat === 'lv95' ? parseSwissPair(east, north) : parseWgs84Pair(north, east);
  // A column that holds both coordinates is mapped to both fields.
  return !result.ok && north === east ? parsePosition(north) : result;
}
