import type { Position } from '@/types/position';
import type { CoordinateFormat } from '@/types/settings';

import { convertToLv95, isInSwissRange } from './lv95';
import { NO_BREAK_SPACE } from '../text/whitespace';

export interface FormattedPosition {
  text: string;
  /** Latitude and longitude, or easting and northing. */
  coordinates: [string, string];
  /** True when LV95 was requested for a position outside its range, so that the text is WGS84. */
  isFallback: boolean;
}

/** About one metre. */
const DEGREE_FRACTION_DIGITS = 5;

/** The text is the same in every language, so that other apps can read it. */
export function formatPosition(position: Position, format: CoordinateFormat): FormattedPosition {
  if (format === 'lv95' && isInSwissRange(position)) {
    const { easting, northing } = convertToLv95(position);
    const coordinates: [string, string] = [formatMetres(easting), formatMetres(northing)];
    return { text: coordinates.join(' / '), coordinates, isFallback: false };
  }
  const coordinates: [string, string] = [formatDegrees(position.lat), formatDegrees(position.lon)];
  return { text: coordinates.join(', '), coordinates, isFallback: format === 'lv95' };
}

function formatMetres(metres: number): string {
  return String(Math.round(metres)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

function formatDegrees(degrees: number): string {
  // Rounding first avoids "-0.00000".
  return Number(degrees.toFixed(DEGREE_FRACTION_DIGITS)).toFixed(DEGREE_FRACTION_DIGITS);
}
