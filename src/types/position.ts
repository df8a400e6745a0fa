/** WGS84, in decimal degrees. */
export interface Position {
  lat: number;
  lon: number;
}

export const POSITION_SOURCES = ['gps', 'exif', 'manual'] as const;

export type PositionSource = (typeof POSITION_SOURCES)[number];

export interface SightingPosition extends Position {
  accuracyM: number | null;
  source: PositionSource;
}

export interface LocationFix extends Position {
  accuracyM: number | null;
  /** Milliseconds since the epoch. */
  timestamp: number;
}
