import {
  changeFormat,
  createManualValues,
  getFieldError,
  readPosition,
  translateHemisphere,
} from '@/features/position/manual/manualPositionForm';

const PARIS = { lat: 48.8566, lon: 2.3522 };
const EMPTY_LV95 = createManualValues(null, 'lv95');

test('a change of format converts the typed position', () => {
  const values = { ...EMPTY_LV95, easting: '2600000', northing: '1200000' };
  expect(changeFormat(values, 'wgs84')).toMatchObject({
    latitude: '46.95108',
    longitude: '7.43863',
  });
});

test('changes of format do not round the position', () => {
  const position = { lat: 46.9512345678, lon: 7.4391234567 };
  const values = changeFormat(createManualValues(position, 'wgs84'), 'lv95');
  expect(readPosition(changeFormat(values, 'wgs84'))).toEqual(position);
});

test('a position outside the Swiss range opens in WGS84', () => {
  expect(createManualValues(PARIS, 'lv95').format).toBe('wgs84');
});

test('a position outside the Swiss range survives a change to LV95 and back', () => {
  const values = changeFormat(createManualValues(PARIS, 'wgs84'), 'lv95');
  expect(readPosition(values)).toBeNull();
  expect(readPosition(changeFormat(values, 'wgs84'))).toEqual(PARIS);
});

test('a northing with a dropped digit is not read as LV03', () => {
  const values = { ...EMPTY_LV95, easting: '2600000', northing: '120000' };
  expect(getFieldError(values, 'northing')).toBe('northingRange');
});

test('an invalid pair in one field reports the pair’s error', () => {
  expect(getFieldError({ ...EMPTY_LV95, easting: '95.1, 7.4' }, 'easting')).toBe('latitudeRange');
});

test.each([
  ['de', '4° 29′ O'],
  ['fr', '4° 29′ W'],
  ['it', '4° 29′ W'],
] as const)('in %s, "4° 29′ O" becomes "%s"', (language, expected) => {
  expect(translateHemisphere('4° 29′ O', language)).toBe(expected);
});
