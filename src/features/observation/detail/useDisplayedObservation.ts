import type { UseQueryResult } from '@tanstack/react-query';

import { getDraftRow } from '@/db/drafts/draftRows';
import { useDatabaseQuery } from '@/db/hooks/useDatabaseQuery';
import { getObservation } from '@/db/observations/observationQueries';
import { getTaxonPath } from '@/db/taxa/taxonQueries';
import type { ObservationDetail } from '@/types/observation';
import type { Taxon } from '@/types/taxon';

import { DRAFTS_QUERY_KEY } from '../draft/DraftProvider';

export interface DisplayedObservation extends ObservationDetail {
  /** From the root to the observation's taxon; empty without a taxon. */
  taxonPath: Taxon[];
  hasEditDraft: boolean;
}

/** The data is null when no observation has `observationId`. */
export function useDisplayedObservation(
  observationId: string,
): UseQueryResult<DisplayedObservation | null> {
  // The key's prefix makes an autosave refresh `hasEditDraft`.
  return useDatabaseQuery(
    [DRAFTS_QUERY_KEY, 'displayedObservation', observationId],
    async (database) => {
      const observation = await getObservation(database, observationId);
      if (!observation) return null;
      return {
        ...observation,
        taxonPath: await getTaxonPath(database, observation.taxonId),
        hasEditDraft: (await getDraftRow(database, observationId)) !== null,
      };
    },
  );
}
