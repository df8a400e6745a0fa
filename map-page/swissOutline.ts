import type { Position } from '@/types/position';

import { isInPolygon } from './geometry';

/** Switzerland and Liechtenstein with a margin of a few kilometres, clockwise from Geneva. */
const OUTLINE: readonly Position[] = [
  { lat: 46.05, lon: 5.85 },
  { lat: 46.6, lon: 5.95 },
  { lat: 47.0, lon: 6.35 },
  { lat: 47.6, lon: 6.9 },
  { lat: 47.7, lon: 7.6 },
  { lat: 47.7, lon: 8.2 },
  { lat: 47.9, lon: 8.5 },
  { lat: 47.85, lon: 8.9 },
  { lat: 47.55, lon: 9.8 },
  { lat: 47.15, lon: 9.85 },
  { lat: 47.05, lon: 10.6 },
  { lat: 46.45, lon: 10.6 },
  { lat: 46.15, lon: 10.25 },
  { lat: 46.15, lon: 9.4 },
  { lat: 45.75, lon: 9.15 },
  { lat: 45.75, lon: 8.8 },
  { lat: 46.0, lon: 8.4 },
  { lat: 45.82, lon: 7.9 },
  { lat: 45.78, lon: 7.0 },
  { lat: 46.05, lon: 6.65 },
];

export function isNearSwitzerland(position: Position): boolean {
  return isInPolygon(position, OUTLINE);
}
