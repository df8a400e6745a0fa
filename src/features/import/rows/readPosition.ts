import { parseSwissPair, parseWgs84Pair, type PositionResult } from '@/core/coordinates/parsePair';
import { parsePosition } from '@/core/coordinates/parsePosition';
import type { Position } from '@/types/position';
import type { CoordinateFormat } from '@/types/settings';

import type { ReadField } from '../table/layout';
import type { RowProblem } from './importRecord';

export function readPosition(
  readField: ReadField,
  coordinateFormat: CoordinateFormat,
): Position | RowProblem {
  const north = readField('privateNorth') || readField('north');
  const east = readField('privateEast') || readField('east');
  if (north === '' || east === '') return { reason: 'missingPosition' };

  const result = parseCells(north, east, coordinateFormat);
  if (!result.ok) {
    return {
      reason: result.error.endsWith('Range') ? 'positionOutOfRange' : 'invalidPosition',
      value: north === east ? north : `${north} / ${east}`,
    };
  }
  // Devices and databases write 0/0 when they have no position.
  const { position } = result;
  return position.lat === 0 && position.lon === 0 ? { reason: 'missingPosition' } : position;
}

function parseCells(
  north: string,
  east: string,
  coordinateFormat: CoordinateFormat,
): PositionResult {
  const result =
    coordinateFormat === 'lv95' ? parseSwissPair(east, north) : parseWgs84Pair(north, east);
  // A column that holds both coordinates is mapped to both fields.
  return !result.ok && north === east ? parsePosition(north) : result;
}
