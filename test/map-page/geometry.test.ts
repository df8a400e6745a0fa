import { convertToPosition, getEnclosingBounds } from '../../map-page/geometry';

test.each([
  ['one position', [7], { west: 7, east: 7 }],
  ['the prime meridian', [7, -84, 2], { west: -84, east: 7 }],
  ['the antimeridian', [178, -179, 174], { west: 174, east: 181 }],
  ['the Pacific', [140, -122, -157], { west: 140, east: 238 }],
])('finds the narrowest bounds across %s', (_description, lons, expectedBounds) => {
  expect(getEnclosingBounds({ lats: lons.map(() => 0), lons })).toMatchObject(expectedBounds);
});

test('finds no bounds without positions', () => {
  expect(getEnclosingBounds({ lats: [], lons: [] })).toBeNull();
});

test('converts a point on another copy of the map to a valid position', () => {
  expect(convertToPosition({ lat: 46.12345678, lng: 367.5 })).toEqual({ lat: 46.123457, lon: 7.5 });
});
