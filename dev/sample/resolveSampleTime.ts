import { min, parse, startOfDay, subDays, subYears } from 'date-fns';

import type { SampleTime } from './types';

/** Seasonal times skip this many days, so that the gallery starts with the same tiles on any date. */
const RECENT_DAY_COUNT = 4;

/** Returns a local date that is never after `now`. */
export function resolveSampleTime(sampleTime: SampleTime, now: Date): Date {
  if ('daysAgo' in sampleTime) {
    return min([parse(sampleTime.time, 'HH:mm', subDays(now, sampleTime.daysAgo)), now]);
  }
  const cutoff = startOfDay(subDays(now, RECENT_DAY_COUNT));
  const dateInCutoffYear = parse(sampleTime.time, 'MM-dd HH:mm', cutoff);
  const latestDate = dateInCutoffYear < cutoff ? dateInCutoffYear : subYears(dateInCutoffYear, 1);
  return subYears(latestDate, sampleTime.yearsAgo);
}
