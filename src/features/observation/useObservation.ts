import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { getObservation } from '@/db/observations/observationQueries';
import type { ObservationDetail } from '@/types/observation';

/** The data is null when no observation has `observationId`. */
export function useObservation(observationId: string): UseQueryResult<ObservationDetail | null> {
  return useDatabaseQuery(['observation', observationId], (database) =>
    getObservation(database, observationId),
  );
}
