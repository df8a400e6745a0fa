import { convertFromUtcDate, convertToUtcDate, getDatePart } from '@/core/datetime/observedAt';
import type { ObservationFilter } from '@/types/observation';

export const DATE_BOUNDS = ['fromDate', 'toDate'] as const;
export const DATE_PRESETS = ['today', 'last7Days', 'thisYear'] as const;

export type DateBound = (typeof DATE_BOUNDS)[number];
export type DateRange = Pick<ObservationFilter, DateBound>;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** `today` is `YYYY-MM-DD`, and is the last day of every preset. */
export function getPresetRange(preset: DatePreset, today: string): DateRange {
  const firstDay = convertToUtcDate(today);
  if (preset === 'last7Days') firstDay.setUTCDate(firstDay.getUTCDate() - 6);
  if (preset === 'thisYear') firstDay.setUTCMonth(0, 1);
  return { fromDate: getDatePart(convertFromUtcDate(firstDay)), toDate: today };
}

export function findPreset(range: DateRange, today: string): DatePreset | undefined {
  return DATE_PRESETS.find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, today);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
}

export function isRangeReversed({ fromDate, toDate }: DateRange): boolean {
  return fromDate !== undefined && toDate !== undefined && fromDate > toDate;
}
