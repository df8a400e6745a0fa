import { formatCompactCount } from '@/features/map/formatCompactCount';

test.each([
  [999, '999'],
  [1000, '1k'],
  [1249, '1.2k'],
  [9990, '10k'],
  [12_345, '12k'],
  [100_000, '100k'],
])('formats %i as %s', (count, expectedText) => {
  expect(formatCompactCount(count, String)).toBe(expectedText);
});
