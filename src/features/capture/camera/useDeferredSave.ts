import { useEffect, useEffectEvent, useRef } from 'react';

import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { applyFix } from '@/features/position/positionValue';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { TaxonSummary } from '@/types/taxon';

export interface QuickSaveRequest {
  session: DraftSession;
  taxon: TaxonSummary | null;
}

/**
 * Returns a function that queues a request whose draft was kept for lack of a position. The next
 * fix is applied to each queued draft, which is then passed to `saveDraft`.
 */
export function useDeferredSave(
  saveDraft: (request: QuickSaveRequest) => void,
): (request: QuickSaveRequest) => void {
  const registry = useDraftRegistry();
  const { showSaveError } = useSaveFeedback();
  const { fix } = useCurrentPosition();
  const queueRef = useRef<QuickSaveRequest[]>([]);

  async function saveDraftWithFix(request: QuickSaveRequest): Promise<void> {
    const session = await registry.openSession(request.session.id);
    const storedSighting = session?.store.getState().draft.sighting;
    const sighting = storedSighting && applyFix(storedSighting, fix);
    if (!session || !sighting?.position) return;
    session.refineSighting(sighting);
    saveDraft({ ...request, session });
  }

  const drainQueue = useEffectEvent(() => {
    Promise.all(queueRef.current.splice(0).map(saveDraftWithFix)).catch(showSaveError);
  });

  useEffect(() => {
    if (fix) drainQueue();
  }, [fix]);

  return (request) => void queueRef.current.push(request);
}
