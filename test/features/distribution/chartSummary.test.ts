import { findPeakIndex, restrictToYear } from '@/features/distribution/chartSummary';

test('finds the index of the highest count', () => {
  expect(findPeakIndex([1, 0, 3, 2])).toBe(2);
});

test('finds no peak when two counts share the maximum', () => {
  expect(findPeakIndex([3, 0, 3, 2])).toBeNull();
});

test('restricts a filter to the part of its date range in the year', () => {
  expect(restrictToYear({ fromDate: '2025-03-01', toDate: '2026-02-01' }, '2025')).toEqual({
    fromDate: '2025-03-01',
    toDate: '2025-12-31',
  });
});
