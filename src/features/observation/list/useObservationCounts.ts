import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { countObservations, type ObservationCounts } from '@/db/observations/observationQueries';
import type { ObservationFilter } from '@/types/observation';

/** Returns undefined until the first result has loaded. */
export function useObservationCounts(filter: ObservationFilter): ObservationCounts | undefined {
  return useDatabaseQuery(
    ['observationCounts', filter],
    (database) => countObservations(database, filter),
    {
      keepsPreviousData: true,
    },
  ).data;
}
