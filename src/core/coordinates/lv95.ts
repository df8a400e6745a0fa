import type { Position } from '@/types/position';

/** Swiss grid coordinates, in metres. */
export interface Lv95Position {
  easting: number;
  northing: number;
}

export const LV95_RANGE = {
  easting: { min: 2_480_000, max: 2_840_000 },
  northing: { min: 1_070_000, max: 1_300_000 },
};

/** swisstopo's approximate formulas, accurate to 1 m within `LV95_RANGE`. */
export function convertToLv95({ lat, lon }: Position): Lv95Position {
  const phi = (lat * 3600 - 169_028.66) / 10_000;
  const lambda = (lon * 3600 - 26_782.5) / 10_000;
  return {
    easting:
      2_600_072.37 +
      211_455.93 * lambda -
      10_938.51 * lambda * phi -
      0.36 * lambda * phi ** 2 -
      44.54 * lambda ** 3,
    northing:
      1_200_147.07 +
      308_807.95 * phi +
      3745.25 * lambda ** 2 +
      76.63 * phi ** 2 -
      194.56 * lambda ** 2 * phi +
      119.79 * phi ** 3,
  };
}

/**
 * swisstopo's inverse formulas are off by up to 5 m. Subtracting their round-trip residual makes
 * this the inverse of `convertToLv95` to a millimetre, so typed metres redisplay unchanged.
 */
export function convertToWgs84({ easting, northing }: Lv95Position): Position {
  const roundTrip = convertToLv95(estimateWgs84({ easting, northing }));
  return estimateWgs84({
    easting: easting - (roundTrip.easting - easting),
    northing: northing - (roundTrip.northing - northing),
  });
}

/** Compares whole metres, so that a position typed on the boundary is inside. */
export function isInSwissRange(position: Position): boolean {
  const { easting, northing } = convertToLv95(position);
  return (
    isInLv95Range('easting', Math.round(easting)) && isInLv95Range('northing', Math.round(northing))
  );
}

export function isInLv95Range(axis: keyof Lv95Position, metres: number): boolean {
  return metres >= LV95_RANGE[axis].min && metres <= LV95_RANGE[axis].max;
}

function estimateWgs84({ easting, northing }: Lv95Position): Position {
  const y = (easting - 2_600_000) / 1_000_000;
  const x = (northing - 1_200_000) / 1_000_000;
  const lambda =
    2.6779094 + 4.728982 * y + 0.791484 * y * x + 0.1306 * y * x ** 2 - 0.0436 * y ** 3;
  const phi =
    16.9023892 +
    3.238272 * x -
    0.270978 * y ** 2 -
    0.002528 * x ** 2 -
    0.0447 * y ** 2 * x -
    0.014 * x ** 3;
  return { lat: (phi * 100) / 36, lon: (lambda * 100) / 36 };
}
