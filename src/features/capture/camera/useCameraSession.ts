import { useState } from 'react';

import { createDraft, type Draft } from '@/features/observation/draft/draft';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import { type DraftSession, isBlankDraft } from '@/features/observation/draft/draftSession';
import type { TaxonSummary } from '@/types/taxon';

import { useQuickSave } from './useQuickSave';

interface CameraSession {
  /** The draft that receives the next shot. */
  session: DraftSession;
  isOpenedByEditor: boolean;
  /** Saves the current draft and starts the next one. */
  saveAsTaxon: (taxon: TaxonSummary | null) => void;
}

/** `draftId` is the open draft of the editor below the camera, if there is one. */
export function useCameraSession(draftId = ''): CameraSession {
  const registry = useDraftRegistry();
  const [session, setSession] = useState(
    () => registry.findSession(draftId) ?? registry.startSession(createDraft()),
  );
  const saveDraft = useQuickSave(resumeDraft);

  /** When the next find already has a shot, `draft` stays in the gallery's draft list instead. */
  function resumeDraft(draft: Draft): void {
    const resumedSession = registry.startSession(draft, { isStored: true });
    setSession((current) => (isBlankDraft(current.store.getState()) ? resumedSession : current));
  }

  function saveAsTaxon(taxon: TaxonSummary | null): void {
    saveDraft({ session, taxon });
    setSession(registry.startSession(createDraft()));
  }

  return { session, isOpenedByEditor: session.id === draftId, saveAsTaxon };
}
