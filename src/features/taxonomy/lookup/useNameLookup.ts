import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/db/hooks/useDatabase';
import type { LineagePlan } from '@/db/taxa/lineages';
import type { LookupRequest } from '@/services/speciesLookup';
import { useServices } from '@/services/useServices';

import { lookUpName, type LookupOutcome } from './lookUpName';
import type { LookupMatch } from './parseMatchResponse';
import { planMatch } from './planMatch';

type LookupResult =
  | Exclude<LookupOutcome, LookupMatch>
  | (Extract<LookupOutcome, LookupMatch> & { plan: LineagePlan });

export function useNameLookup(request: LookupRequest): UseQueryResult<LookupResult> {
  const database = useDatabase();
  const { speciesLookup } = useServices();

  return useQuery({
    queryKey: ['nameLookup', request],
    queryFn: async (): Promise<LookupResult> => {
      const outcome = await lookUpName(database, speciesLookup, request);
      if (outcome.kind !== 'match') return outcome;
      return { ...outcome, plan: await planMatch(database, outcome) };
    },
    // A database write must not repeat the request, and a later look-up must not reuse the result.
    staleTime: 'static',
    gcTime: 0,
  });
}
