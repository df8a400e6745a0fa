import { hashKey, type UseQueryResult } from '@tanstack/react-query';

import { ALL_TIME, getPinsJson, type Period } from '@/db/distribution/pinQueries';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import type { ObservationFilter } from '@/types/observation';

import type { MapPins } from './page/mapState';

/** A new `filter` refits the view. A new `period` keeps it, so that periods can be compared. */
export function usePins(
  filter: ObservationFilter,
  period: Period = ALL_TIME,
): UseQueryResult<MapPins> {
  return useDatabaseQuery(
    ['pins', filter, period],
    async (database) => ({
      pinsJson: await getPinsJson(database, filter, period),
      fitKey: hashKey([filter]),
    }),
    { keepsPreviousData: true },
  );
}
