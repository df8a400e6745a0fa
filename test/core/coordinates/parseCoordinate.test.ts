import {
  parseEasting,
  parseLatitude,
  parseLongitude,
  parseNorthing,
} from '@/core/coordinates/parseCoordinate';

test.each([
  ['46,951', 46.951],
  [' +46.951 ', 46.951],
  ['46 30', 46.5],
  [`-0°30'`, -0.5],
  ['.5', 0.5],
  ['5E-04', 0.0005],
])('reads the latitude %j', (text, value) => {
  expect(parseLatitude(text)).toEqual({ ok: true, value });
});

test.each(["2'600'000", '2’600’000', '2 600 000', '2,600,000', '600000'])(
  'reads the easting %j',
  (text) => {
    expect(parseEasting(text)).toMatchObject({ ok: true, value: 2600000 });
  },
);

test('keeps the fraction of a grid coordinate', () => {
  expect(parseNorthing('1200000.125')).toMatchObject({ ok: true, value: 1200000.125 });
});

test.each(['0x10', 'Infinity', '7.4.3', `7.5°30'`])('rejects the longitude %j', (text) => {
  expect(parseLongitude(text)).toEqual({ ok: false, error: 'unreadable' });
});
