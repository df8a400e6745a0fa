import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useSubmitGuard } from '@/components/useSubmitGuard';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { deleteSighting } from '@/db/sightings/sightingWrites';
import type { Sighting } from '@/types/sighting';

interface DeleteSightingDialogProps {
  sighting: Sighting;
  isOnlySighting: boolean;
  onDeleteObservation: () => void;
  onClose: () => void;
}

export function DeleteSightingDialog({
  sighting,
  isOnlySighting,
  onDeleteObservation,
  onClose,
}: DeleteSightingDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { showSaved, showSaveError } = useSaveFeedback();
  const deletion = useDatabaseMutation(deleteSighting, {
    onSuccess: () => {
      onClose();
      showSaved(t('detail.sighting.deleted'));
    },
    onError: showSaveError,
  });
  const submitDeletion = useSubmitGuard(deletion);

  if (isOnlySighting) {
    return (
      <ConfirmDialog
        visible
        title={t('detail.sighting.lastTitle')}
        message={t('detail.sighting.lastMessage')}
        actions={[
          {
            label: t('detail.delete.action'),
            variant: 'destructive',
            onPress: onDeleteObservation,
          },
        ]}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      visible
      title={t('detail.sighting.deleteTitle')}
      message={t('detail.sighting.deleteMessage', { time: formatDateTime(sighting.observedAt) })}
      actions={[
        {
          label: t('common.delete'),
          variant: 'destructive',
          loading: deletion.isPending,
          onPress: () => submitDeletion(sighting.id),
        },
      ]}
      onClose={onClose}
    />
  );
}
