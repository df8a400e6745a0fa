import { formatPosition } from '@/core/coordinates/formatPosition';
import { convertToWgs84 } from '@/core/coordinates/lv95';

test('formats WGS84 with five decimals', () => {
  expect(formatPosition({ lat: 46.951, lon: -7.4386324 }, 'wgs84').text).toBe('46.95100, -7.43863');
});

test('formats LV95 as grouped whole metres', () => {
  const position = convertToWgs84({ easting: 2634812, northing: 1160247 });
  expect(formatPosition(position, 'lv95').text).toBe('2\u00A0634\u00A0812 / 1\u00A0160\u00A0247');
});

test('falls back to WGS84 outside the Swiss range', () => {
  expect(formatPosition({ lat: 48.8566, lon: 2.3522 }, 'lv95')).toMatchObject({
    text: '48.85660, 2.35220',
    isFallback: true,
  });
});

test('prints no negative zero', () => {
  expect(formatPosition({ lat: 51.5, lon: -0.000001 }, 'wgs84').text).toBe('51.50000, 0.00000');
});
