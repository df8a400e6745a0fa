import type { MonthCount } from '@/db/distribution/monthCounts';

/** Twelve totals, January first, for `year` or for all years. */
export function sumMonthCounts(
  monthCounts: readonly MonthCount[],
  year: string | null = null,
): number[] {
  return Array.from({ length: 12 }, (_, index) =>
    monthCounts
      .filter((entry) => entry.month === index + 1 && (year === null || entry.year === year))
      .reduce((sum, entry) => sum + entry.sightingCount, 0),
  );
}
