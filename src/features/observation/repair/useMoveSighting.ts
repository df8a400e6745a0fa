import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { moveSighting, moveSightingToNewObservation } from '@/db/observations/moveSighting';
import { useToast } from '@/stores/toastStore';
import type { Observation, ObservationSummary } from '@/types/observation';

import { useObservationSelection } from '../list/observationSelection';

interface SightingMoves {
  moveToObservation: (target: ObservationSummary) => void;
  moveToNewObservation: () => void;
}

export function useMoveSighting(source: Observation, sightingId: string): SightingMoves {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { showSaved, showSaveError } = useSaveFeedback();
  const { openObservation } = useObservationSelection();
  const getObservationName = useObservationName();

  const { mutate: undoMove } = useDatabaseMutation(
    (database) => moveSighting(database, sightingId, source.id),
    { onError: showSaveError },
  );

  const moveMutation = useDatabaseMutation(
    (database, target: ObservationSummary) => moveSighting(database, sightingId, target.id),
    {
      onSuccess: (_result, target) =>
        showSaved(t('repair.move.done', { name: getObservationName(target).text }), undoMove),
      onError: showSaveError,
    },
  );

  const splitMutation = useDatabaseMutation(
    (database) => moveSightingToNewObservation(database, sightingId, source.taxonId),
    {
      onSuccess: (observationId) =>
        showToast({
          message: t('repair.move.doneNew'),
          tone: 'success',
          action: { label: t('repair.move.open'), onPress: () => openObservation(observationId) },
        }),
      onError: showSaveError,
    },
  );

  return {
    moveToObservation: useSubmitGuard(moveMutation),
    moveToNewObservation: useSubmitGuard(splitMutation),
  };
}
