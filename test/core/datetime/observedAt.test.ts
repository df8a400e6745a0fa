import {
  convertFromUtcDate,
  convertToUtcDate,
  createObservedAt,
  parseObservedAt,
} from '@/core/datetime/observedAt';

test('parses a wall-clock time', () => {
  expect(parseObservedAt('2026-03-31T23:30:05')).toEqual({
    year: 2026,
    month: 3,
    day: 31,
    time: { hour: 23, minute: 30, second: 5 },
  });
});

test('parses a date alone', () => {
  expect(parseObservedAt('2024-02-29')).toEqual({ year: 2024, month: 2, day: 29, time: null });
});

test.each([
  '',
  '2026-02-29',
  '2026-13-01',
  '0000-00-00T00:00:00',
  '2026-03-31T24:00:00',
  '2026-03-31T23:30:00Z',
])('rejects %j', (text) => {
  expect(parseObservedAt(text)).toBeNull();
});

test('pads every field', () => {
  const time = { hour: 5, minute: 6, second: 7 };
  expect(createObservedAt({ year: 2026, month: 3, day: 4, time })).toBe('2026-03-04T05:06:07');
});

test('a time in the device’s daylight saving gap survives conversion to a Date', () => {
  expect(convertFromUtcDate(convertToUtcDate('2026-03-29T02:30:00'))).toBe('2026-03-29T02:30:00');
});
