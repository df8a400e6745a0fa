import type { UseQueryResult } from '@tanstack/react-query';

import { listMonthCounts } from '@/db/distribution/monthCounts';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import type { ObservationFilter } from '@/types/observation';

import { sumByMonth } from './sumByMonth';

/** The sightings of `filter` per month across all years, January first. */
export function useMonthCounts(filter: ObservationFilter): UseQueryResult<number[]> {
  return useDatabaseQuery(['monthCounts', filter], async (database) =>
    sumByMonth(await listMonthCounts(database, filter), null),
  );
}
