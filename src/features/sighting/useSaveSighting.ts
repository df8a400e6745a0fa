import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { addSighting, deleteSighting, updateSighting } from '@/db/sightings/sightingWrites';
import type { SightingInput } from '@/types/sighting';

interface SaveSightingOptions {
  observationId: string;
  /** The sighting to update; undefined adds one. */
  sightingId: string | undefined;
  /** Replaces the default confirmation. */
  successMessage?: string;
  onSaved: () => void;
}

interface SaveSighting {
  saveSighting: (input: SightingInput) => void;
  isSaving: boolean;
}

export function useSaveSighting({
  observationId,
  sightingId,
  successMessage,
  onSaved,
}: SaveSightingOptions): SaveSighting {
  const { t } = useTranslation();
  const { showSaved, showSaveError } = useSaveFeedback();

  const undoMutation = useDatabaseMutation(deleteSighting, { onError: showSaveError });
  const saveMutation = useDatabaseMutation(
    async (database, input: SightingInput) => {
      if (sightingId === undefined) return addSighting(database, observationId, input);
      await updateSighting(database, sightingId, input);
      return null;
    },
    {
      onSuccess: (addedId) => {
        showSaved(
          successMessage ?? t('sighting.saved'),
          addedId ? () => undoMutation.mutate(addedId) : undefined,
        );
        onSaved();
      },
      onError: showSaveError,
    },
  );
  const saveSighting = useSubmitGuard(saveMutation);

  return { saveSighting, isSaving: saveMutation.isPending };
}
