import { useState } from 'react';

import { createDraft } from '@/features/observation/draft/draft';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import { type DraftSession, isBlankDraft } from '@/features/observation/draft/draftSession';
import type { TaxonSummary } from '@/types/taxon';

import { useQuickSave } from './useQuickSave';

interface CameraSession {
  /** The draft that receives the next shot. */
  session: DraftSession;
  isOpenedByEditor: boolean;
  /** Saves the current draft and starts the next one. */
  saveDraftAsTaxon: (taxon: TaxonSummary | null) => void;
}

/** `draftId` is the open draft of the editor below the camera, if there is one. */
export function useCameraSession(draftId = ''): CameraSession {
  const registry = useDraftRegistry();
  const [session, setSession] = useState(
    () => registry.findSession(draftId) ?? registry.startSession(createDraft()),
  );
  const saveDraft = useQuickSave(resumeSession);

  /** When the next draft already has a shot, the earlier draft stays in the gallery's list. */
  function resumeSession(earlierSession: DraftSession): void {
    setSession((current) => (isBlankDraft(current.store.getState()) ? earlierSession : current));
  }

  function saveDraftAsTaxon(taxon: TaxonSummary | null): void {
    saveDraft({ session, taxon });
    setSession(registry.startSession(createDraft()));
  }

  return { session, isOpenedByEditor: session.id === draftId, saveDraftAsTaxon };
}
