import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useObservationName } from '@/core/observation/useObservationName';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useServices } from '@/services/useServices';

import { deleteObservationData } from './deleteObservationData';
import { ContentSummary } from '../../ContentSummary';
import { useDraftRegistry } from '../../draft/DraftProvider';
import type { DisplayedObservation } from '../useDisplayedObservation';

interface DeleteObservationDialogProps {
  observation: DisplayedObservation;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteObservationDialog({
  observation,
  onDeleted,
  onClose,
}: DeleteObservationDialogProps): ReactNode {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const draftRegistry = useDraftRegistry();
  const { showSaved, showSaveError } = useSaveFeedback();
  const getObservationName = useObservationName();
  const deletion = useDatabaseMutation(
    (database) => deleteObservationData({ database, fileSystem }, draftRegistry, observation.id),
    {
      onSuccess: () => {
        onDeleted();
        showSaved(t('detail.delete.done'));
      },
      onError: showSaveError,
    },
  );
  const submitDeletion = useSubmitGuard(deletion);

  return (
    <ConfirmDialog
      visible
      title={t('detail.delete.title', { name: getObservationName(observation).text })}
      message={t('detail.delete.message')}
      actions={[
        {
          label: t('common.delete'),
          variant: 'destructive',
          loading: deletion.isPending,
          onPress: () => submitDeletion(),
        },
      ]}
      onClose={onClose}
    >
      <ContentSummary
        content={observation}
        sightingCount={observation.sightingCount}
        hasEditDraft={observation.hasEditDraft}
      />
    </ConfirmDialog>
  );
}
