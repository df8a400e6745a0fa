import fc from 'fast-check';

import { getDistanceM } from '@/core/coordinates/distance';
import { convertToLv95, convertToWgs84, isInSwissRange, LV95_RANGE } from '@/core/coordinates/lv95';

/** From PROJ 9.1.1, `cs2cs EPSG:2056 EPSG:4326`: the origin, Geneva and the range's corners. */
const PROJ_POINTS = [
  { easting: 2600000, northing: 1200000, lat: 46.951082772, lon: 7.438632421 },
  { easting: 2500000, northing: 1118000, lat: 46.206006993, lon: 6.142954192 },
  { easting: 2480000, northing: 1070000, lat: 45.771038296, lon: 5.896120382 },
  { easting: 2480000, northing: 1300000, lat: 47.839445975, lon: 5.835645202 },
  { easting: 2840000, northing: 1070000, lat: 45.739229409, lon: 10.522538164 },
  { easting: 2840000, northing: 1300000, lat: 47.806405671, lon: 10.643212988 },
];

describe.each(PROJ_POINTS)('$easting / $northing', (point) => {
  test('converts to WGS84 within 1 m of PROJ', () => {
    expect(getDistanceM(convertToWgs84(point), point)).toBeLessThan(1);
  });

  test('converts to LV95 within 1 m of PROJ', () => {
    const { easting, northing } = convertToLv95(point);
    expect(Math.hypot(easting - point.easting, northing - point.northing)).toBeLessThan(1);
  });

  test('is in the Swiss range when typed', () => {
    expect(isInSwissRange(convertToWgs84(point))).toBe(true);
  });
});

test('a typed LV95 position converts back to the same whole metres', () => {
  fc.assert(
    fc.property(
      fc.integer(LV95_RANGE.easting),
      fc.integer(LV95_RANGE.northing),
      (easting, northing) => {
        const result = convertToLv95(convertToWgs84({ easting, northing }));
        expect([Math.round(result.easting), Math.round(result.northing)]).toEqual([
          easting,
          northing,
        ]);
      },
    ),
  );
});
