import type { UseQueryResult } from '@tanstack/react-query';

import { listMonthCounts, type MonthCount } from '@/db/distribution/monthCounts';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import type { ObservationFilter } from '@/types/observation';

export function useMonthCounts(filter: ObservationFilter): UseQueryResult<MonthCount[]> {
  return useDatabaseQuery(['monthCounts', filter], (database) => listMonthCounts(database, filter));
}
