import { type DatabasePages, useDatabasePages } from '@/db/hooks/useDatabasePages';
import { listObservations } from '@/db/observations/observationQueries';
import type { ObservationFilter, ObservationSummary } from '@/types/observation';

export function useObservationPages(filter: ObservationFilter): DatabasePages<ObservationSummary> {
  return useDatabasePages(
    ['observations', filter],
    (database, cursor) => listObservations(database, filter, cursor),
    {
      keepsPreviousData: true,
    },
  );
}
