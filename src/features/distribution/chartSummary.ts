import type { ObservationFilter } from '@/types/observation';

/** The index of the only highest count; null when several months share it. */
export function findPeakIndex(counts: readonly number[]): number | null {
  const maxCount = Math.max(...counts);
  const peakIndex = counts.indexOf(maxCount);
  return peakIndex === counts.lastIndexOf(maxCount) ? peakIndex : null;
}

/** Intersects the date range of `filter` with `year`. */
export function restrictToYear(filter: ObservationFilter, year: string | null): ObservationFilter {
  if (year === null) return filter;
  const firstDay = `${year}-01-01`;
  const lastDay = `${year}-12-31`;
  const { fromDate = firstDay, toDate = lastDay } = filter;
  return {
    ...filter,
    fromDate: fromDate > firstDay ? fromDate : firstDay,
    toDate: toDate < lastDay ? toDate : lastDay,
  };
}
