import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useToast } from '@/stores/toastStore';

import type { DraftSession } from '../draft/draftSession';
import { MediaLimitError } from '../media/mediaLimit';

/** Each action closes the session, or reports why it could not. */
export interface EditorActions {
  isSaving: boolean;
  saveDraft: (existingObservationId?: string) => void;
  keepDraft: () => void;
  discardDraft: () => void;
}

export function useEditorActions(session: DraftSession): EditorActions {
  const { t } = useTranslation();
  const { showSaved, showSaveError } = useSaveFeedback();
  const { showToast } = useToast();

  function showError(error: Error): void {
    if (error instanceof MediaLimitError) {
      const message = t('editor.existing.tooManyMedia', {
        total: error.mediaCount,
        max: MAX_MEDIA_COUNT,
      });
      showToast({ message, tone: 'error' });
    } else {
      showSaveError(error);
    }
  }

  const saveMutation = useDatabaseMutation(
    (_database, existingObservationId: string | undefined) =>
      session.saveDraft(existingObservationId),
    {
      onSuccess: (observationId, existingObservationId) => {
        if (observationId !== null)
          showSaved(t(existingObservationId ? 'editor.existing.added' : 'editor.saved'));
      },
      onError: showError,
    },
  );
  const keepMutation = useDatabaseMutation(
    () => {
      // Sets `hasChanges`, so that a draft with only a time is stored too.
      session.updateDraft({});
      return session.keepDraft();
    },
    {
      onSuccess: () => showToast({ message: t('editor.keptAsDraft'), tone: 'info' }),
      onError: showError,
    },
  );
  const discardMutation = useDatabaseMutation(() => session.discardDraft(), { onError: showError });

  return {
    isSaving: saveMutation.isPending,
    saveDraft: saveMutation.mutate,
    keepDraft: keepMutation.mutate,
    discardDraft: discardMutation.mutate,
  };
}
