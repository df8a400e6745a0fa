import { findPreset, getPresetRange, isRangeReversed } from '@/features/search/filters/dateRange';

test.each([
  ['today', '2026-06-14', '2026-06-14'],
  ['last7Days', '2026-06-14', '2026-06-08'],
  ['last7Days', '2027-01-03', '2026-12-28'],
  ['last7Days', '2028-03-02', '2028-02-25'],
  ['thisYear', '2026-12-31', '2026-01-01'],
] as const)('the preset %s on %s starts on %s', (preset, today, fromDate) => {
  expect(getPresetRange(preset, today)).toEqual({ fromDate, toDate: today });
});

test('the range of Today is no longer a preset on the next day', () => {
  const range = getPresetRange('today', '2026-06-14');

  expect(findPreset(range, '2026-06-14')).toBe('today');
  expect(findPreset(range, '2026-06-15')).toBeUndefined();
});

test.each([
  [{ fromDate: '2026-03-02', toDate: '2026-03-01' }, true],
  [{ fromDate: '2026-03-01', toDate: '2026-03-01' }, false],
  [{ fromDate: '2026-03-01' }, false],
])('isRangeReversed(%j) is %s', (range, expectedResult) => {
  expect(isRangeReversed(range)).toBe(expectedResult);
});
