import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import type { Draft } from '@/features/observation/draft/draft';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';
import type { DraftSession } from '@/features/observation/draft/draftSession';
import { undoSaveDraft } from '@/features/observation/draft/saveDraft';
import { isPoorAccuracy } from '@/features/position/positionNotice';
import { useToast } from '@/stores/toastStore';

import { type QuickSaveRequest, useDeferredSave } from './useDeferredSave';

interface SavedDraft {
  draft: Draft;
  observationId: string;
}

/** Saves a draft without the editor. `onReopen` receives it back after Undo or a failure. */
export function useQuickSave(
  onReopen: (session: DraftSession) => void,
): (request: QuickSaveRequest) => void {
  const { t, language } = useTranslation();
  const registry = useDraftRegistry();
  const { showSaved, showSaveError } = useSaveFeedback();
  const { showToast } = useToast();

  const { mutate: undoSave } = useDatabaseMutation(
    (database, { draft, observationId }: SavedDraft) =>
      undoSaveDraft(database, draft, observationId),
    {
      onSuccess: (_result, { draft }) => onReopen(registry.startSession(draft, { isStored: true })),
      onError: showSaveError,
    },
  );

  function confirmSave(observationId: string | null, { session, taxon }: QuickSaveRequest): void {
    if (observationId === null) return;
    const draft = { ...session.store.getState().draft, taxonId: null };
    const message = taxon
      ? t('capture.camera.saved', { name: getTaxonDisplayName(taxon, language).text })
      : t('capture.camera.savedUnidentified');
    const isImprecise = isPoorAccuracy(draft.sighting?.position?.accuracyM ?? null);
    showSaved(isImprecise ? t('capture.camera.savedImprecise', { message }) : message, () =>
      undoSave({ draft, observationId }),
    );
  }

  function handleError(error: Error, { session }: QuickSaveRequest): void {
    showSaveError(error);
    onReopen(session);
  }

  const { mutate: saveDraft } = useDatabaseMutation(
    (_database, { session }: QuickSaveRequest) => session.saveDraft(),
    {
      onSuccess: confirmSave,
      onError: handleError,
    },
  );
  const deferSave = useDeferredSave(saveDraft);
  const { mutate: keepDraft } = useDatabaseMutation(
    (_database, { session }: QuickSaveRequest) => session.keepDraft(),
    {
      onSuccess: (_result, request) => {
        deferSave(request);
        showToast({ message: t('capture.camera.keptWithoutPosition'), tone: 'info' });
      },
      onError: handleError,
    },
  );

  return (request) => {
    request.session.updateDraft({ taxonId: request.taxon?.id ?? null });
    if (request.session.store.getState().draft.sighting?.position) saveDraft(request);
    else keepDraft(request);
  };
}
