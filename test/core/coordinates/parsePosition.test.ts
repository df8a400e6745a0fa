import fc from 'fast-check';

import { formatPosition } from '@/core/coordinates/formatPosition';
import { convertToWgs84 } from '@/core/coordinates/lv95';
import { parsePosition } from '@/core/coordinates/parsePosition';
import type { Position } from '@/types/position';

function buildSuccess({ lat, lon }: Position) {
  return { ok: true, position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) } };
}

test.each([
  '46.951, 7.439',
  '46.951,7.439',
  '46.951 7.439',
  '46.951\t7.439\n',
  '46,951 7,439',
  '46,951, 7,439',
  '46,951,7,439',
  '46,951; 7,439',
  '(46.951, 7.439)',
  '\u202A46.951, 7.439\u202C',
  '46.951° N, 7.439° E',
  '46,951° N, 7,439° O',
  'N 46.951 E 7.439',
  'n46.951e7.439',
  'N46.951 E7.439',
  'N46.951,E7.439',
  'N46 57.06 E7 26.34',
  '46.951, 7.439,',
  '7.439 E, 46.951 N',
  'lat: 46.951, lon: 7.439',
  'Longitude 7.439 Latitude 46.951',
  'WGS84: 46.951, 7.439',
  `46°57'03.6"N 7°26'20.4"E`,
  `46°57'03.6"N7°26'20.4"E`,
  '46° 57′ 3,6″ N, 7° 26′ 20,4″ O',
  '46º57’3.6’’ 7º26’20.4’’',
  '46 57 3.6 N 7 26 20.4 E',
  '46:57:03.6 7:26:20.4',
  'N 46° 57.060 E 007° 26.340',
  "46°57.06'N, 7°26.34'E",
  'geo:46.951,7.439',
  'GEO:46.951,7.439,540;u=10',
  'geo:0,0?q=46.951,7.439(Red%20fox)',
  'https://www.google.com/maps/search/?api=1&query=46.951%2C7.439',
  'https://www.google.com/maps/place/Bern/@46.9,7.4,15z/data=!3d46.951!4d7.439',
  'https://maps.apple.com/?ll=46.951,7.439&q=Fox',
  'https://www.openstreetmap.org/?mlat=46.951&mlon=7.439#map=16/46.9/7.4',
])('reads the WGS84 text %j', (text) => {
  expect(parsePosition(text)).toEqual(buildSuccess({ lat: 46.951, lon: 7.439 }));
});

test.each([
  '2600000 / 1200000',
  '2600000/1200000',
  '2600000,1200000',
  '2600000 1200000',
  "2'600'000, 1'200'000",
  '2’600’000 1’200’000',
  '2 600 000 1 200 000',
  '2\u202F600\u202F000 / 1\u2009200\u00A0000',
  '2,600,000, 1,200,000',
  '2,600,000 1,200,000',
  '2,600,000,1,200,000',
  '2.600.000 / 1.200.000',
  "2'600'000.00, 1'200'000.00",
  '2600000,0 1200000,0',
  'E 2600000, N 1200000',
  'E: 2 600 000 N: 1 200 000',
  '2600000 E 1200000 N',
  'Ost 2600000 Nord 1200000',
  'N 1200000 E 2600000',
  '1200000 / 2600000',
  'LV95 2600000 m / 1200000 m',
  '600000 / 200000',
  '600000,200000',
  '600 000 200 000',
  "600'000 200'000",
  '600.000 / 200.000',
  '200000 600000',
  'Y=600000 X=200000',
  'https://map.geo.admin.ch/#/map?lang=de&center=2600000,1200000&z=10',
])('reads the Swiss text %j', (text) => {
  expect(parsePosition(text)).toEqual({
    ok: true,
    position: convertToWgs84({ easting: 2600000, northing: 1200000 }),
  });
});

test.each([
  '-33.5, -70.25',
  '−33.5, −70.25',
  '–33,5 –70,25',
  '33.5 S 70.25 W',
  `33°30'S 70°15'W`,
  `-33°30' -70°15'`,
])('reads %j as south and west', (text) => {
  expect(parsePosition(text)).toEqual(buildSuccess({ lat: -33.5, lon: -70.25 }));
});

test.each([
  ['46 7', 46, 7],
  ['46, 7', 46, 7],
  ['0, 7.5', 0, 7.5],
  ['51.48,0', 51.48, 0],
  ['-90, 180', -90, 180],
])('reads whole degrees in %j', (text, lat, lon) => {
  expect(parsePosition(text)).toEqual(buildSuccess({ lat, lon }));
});

test.each([
  [' ', 'empty'],
  ['Bern', 'unreadable'],
  ['46.951, 7.439, 540', 'unreadable'],
  ['geo:0,0?q=Bern', 'unreadable'],
  ['46.951', 'incomplete'],
  ['46,951', 'incomplete'],
  ['46,7', 'incomplete'],
  ['2 600 000', 'incomplete'],
  ['46° 57′ 3″ N', 'incomplete'],
  ['46,9,7', 'ambiguous'],
  ['46.951 - 7.439', 'ambiguous'],
  ['46 57 7 26', 'ambiguous'],
  ['91, 7', 'latitudeRange'],
  ['geo:91,7', 'latitudeRange'],
  ['151.2, -33.9', 'latitudeRange'],
  ['46.951, 181', 'longitudeRange'],
  ['2900000 / 1200000', 'eastingRange'],
  ['2,900,000 / 1,200,000', 'eastingRange'],
  ['2 634 812 / 1 960 247', 'northingRange'],
  ['2 634 812 1 960 247', 'northingRange'],
  ['2600000 / 120000', 'northingRange'],
  [`46°61'N 7°26'E`, 'minutesRange'],
  ['46.951 N, 7.439 N', 'hemisphere'],
  ['-46.951 N, 7.439 E', 'hemisphere'],
])('rejects %j as %s', (text, error) => {
  expect(parsePosition(text)).toEqual({ ok: false, error });
});

test('rejects text beyond the length limit', () => {
  expect(parsePosition('1 '.repeat(100_000))).toEqual({ ok: false, error: 'unreadable' });
});

test('reads back every formatted WGS84 position', () => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(positions, (position) => {
      expect(parsePosition(formatPosition(position, 'wgs84').text)).toEqual(buildSuccess(position));
    }),
  );
});

test('reads decimal commas even where a fraction resembles whole degrees', () => {
  expect(parsePosition('46,051 7,439')).toEqual(buildSuccess({ lat: 46.051, lon: 7.439 }));
});
