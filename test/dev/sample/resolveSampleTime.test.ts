import { resolveSampleTime } from '@dev/sample/resolveSampleTime';

const NOW = new Date('2026-06-14T09:00');

describe('resolveSampleTime', () => {
  test('subtracts daysAgo and keeps the time of day', () => {
    expect(resolveSampleTime({ daysAgo: 1, time: '15:40' }, NOW)).toEqual(
      new Date('2026-06-13T15:40'),
    );
  });

  test('clamps a later time of the current day to now', () => {
    expect(resolveSampleTime({ daysAgo: 0, time: '15:40' }, NOW)).toEqual(NOW);
  });

  test('resolves a past month and day to the current year', () => {
    expect(resolveSampleTime({ yearsAgo: 0, time: '03-15 13:24' }, NOW)).toEqual(
      new Date('2026-03-15T13:24'),
    );
  });

  test('resolves a future month and day to the previous year', () => {
    expect(resolveSampleTime({ yearsAgo: 0, time: '10-24 18:55' }, NOW)).toEqual(
      new Date('2025-10-24T18:55'),
    );
  });

  test('subtracts yearsAgo from the latest occurrence', () => {
    expect(resolveSampleTime({ yearsAgo: 1, time: '10-24 18:55' }, NOW)).toEqual(
      new Date('2024-10-24T18:55'),
    );
  });
});
