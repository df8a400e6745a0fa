import { changeObservedAt, getSightingTime, isFutureTime } from '@/core/datetime/sightingTime';
import { TEST_NOW } from '@test/support/testClock';

// Jest runs in Europe/Zurich.

test('records the local wall-clock time with its offset', () => {
  expect(getSightingTime(new Date('2026-03-31T22:30:00Z'))).toEqual({
    observedAt: '2026-04-01T00:30:00',
    utcOffsetMinutes: 120,
  });
});

test.each([
  ['2026-06-14T07:12:00', 120, false],
  ['2026-06-14T07:13:00', 120, true],
  ['2026-06-14T14:00:00', 540, false],
  ['2026-06-15T09:12:00', null, false],
  ['2026-06-15T09:13:00', null, true],
  ['2026-06-15', null, false],
  ['2026-06-16', null, true],
])('%s with offset %s is in the future: %s', (observedAt, utcOffsetMinutes, expected) => {
  expect(isFutureTime({ observedAt, utcOffsetMinutes }, TEST_NOW)).toBe(expected);
});

describe('changeObservedAt', () => {
  function getWinterOffset(utcOffsetMinutes: number | null) {
    const summerTime = { observedAt: '2026-06-14T07:12:00', utcOffsetMinutes };
    return changeObservedAt(summerTime, '2026-01-10T09:00:00').utcOffsetMinutes;
  }

  test('follows daylight saving in the device’s zone', () => {
    expect(getWinterOffset(120)).toBe(60);
  });

  test.each([540, null])('keeps the offset %s, which is not the device’s', (offset) => {
    expect(getWinterOffset(offset)).toBe(offset);
  });
});
