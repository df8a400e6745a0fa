import { parseExif } from '@/core/media/parseExif';

const BERN_TAGS = {
  GPSLatitude: 46.951,
  GPSLatitudeRef: 'N',
  GPSLongitude: 7.439,
  GPSLongitudeRef: 'E',
};

test.each([null, undefined, {}])('returns only nulls for %p', (tags) => {
  expect(parseExif(tags)).toEqual({
    position: null,
    accuracyM: null,
    capturedAt: null,
    utcOffsetMinutes: null,
  });
});

describe('position', () => {
  test('is positive in the north and east', () => {
    expect(parseExif(BERN_TAGS).position).toEqual({ lat: 46.951, lon: 7.439 });
  });

  test.each([
    ['unsigned (iOS)', 34.86, 56.15],
    ['signed (Android)', -34.86, -56.15],
  ])(
    'is negative in the south and west when the values are %s',
    (_description, GPSLatitude, GPSLongitude) => {
      const tags = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };

      expect(parseExif(tags).position).toEqual({ lat: -34.86, lon: -56.15 });
    },
  );

  test('may have one zero coordinate', () => {
    const tags = { ...BERN_TAGS, GPSLongitude: 0, GPSLongitudeRef: 'W' };

    expect(parseExif(tags).position).toEqual({ lat: 46.951, lon: 0 });
  });

  test.each([
    [0, 0],
    ['', ''],
    [46.9, undefined],
    [91, 7],
    [46, 181],
    [NaN, 7],
  ])('is null for %p / %p', (GPSLatitude, GPSLongitude) => {
    expect(parseExif({ ...BERN_TAGS, GPSLatitude, GPSLongitude }).position).toBeNull();
  });
});

describe('accuracyM', () => {
  test.each([
    [38.8, 38.8],
    ['10.0', 10],
    ['65/2', 32.5],
    ['0/0', null],
    [0, null],
    ['', null],
  ])('reads %p as %p', (GPSHPositioningError, expected) => {
    expect(parseExif({ ...BERN_TAGS, GPSHPositioningError }).accuracyM).toBe(expected);
  });

  test('is null without a position', () => {
    expect(parseExif({ GPSHPositioningError: 5 }).accuracyM).toBeNull();
  });
});

describe('capturedAt', () => {
  test('is the wall-clock time, whatever the offset', () => {
    const tags = { DateTimeOriginal: '2026:03:31 23:30:00', OffsetTimeOriginal: '-05:00' };

    expect(parseExif(tags).capturedAt).toBe('2026-03-31T23:30:00');
  });

  test.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '',
    '0226:05:01 10:00:00',
    '2026:02:30 10:00:00',
    '2026:05:01 25:00:00',
  ])('is null for %p', (DateTimeOriginal) => {
    expect(parseExif({ DateTimeOriginal }).capturedAt).toBeNull();
  });
});

test.each([
  ['+10:00', 600],
  ['-03:30', -210],
  ['-00:00', 0],
  ['   :  ', null],
  [undefined, null],
])('reads the offset %p as %p minutes', (OffsetTimeOriginal, expected) => {
  const tags = { DateTimeOriginal: '2026:03:31 23:30:00', OffsetTimeOriginal };

  expect(parseExif(tags).utcOffsetMinutes).toBe(expected);
});
