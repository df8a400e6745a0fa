import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { MAX_MEDIA_COUNT } from '@/core/media/limits';
import { useObservationName } from '@/core/observation/useObservationName';
import type { MergePlan } from '@/db/observations/mergeObservations';

import { openEditor } from '../navigation';

interface MergeRefusalDialogProps {
  plan: MergePlan;
  onClose: () => void;
}

export function MergeRefusalDialog({ plan, onClose }: MergeRefusalDialogProps): ReactNode {
  const { t } = useTranslation();
  const getObservationName = useObservationName();
  const { source, content, refusal } = plan;

  if (refusal === 'sourceHasEditDraft') {
    return (
      <ConfirmDialog
        visible
        title={t('repair.merge.draftTitle')}
        message={t('repair.merge.draftMessage', { name: getObservationName(source).text })}
        actions={[{ label: t('repair.merge.openDraft'), onPress: () => openEditor(source.id) }]}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      visible
      title={t('repair.merge.mediaLimitTitle')}
      message={t('repair.merge.mediaLimitMessage', {
        total: content.media.length,
        limit: MAX_MEDIA_COUNT,
        excess: content.media.length - MAX_MEDIA_COUNT,
      })}
      actions={[{ label: t('repair.merge.editSource'), onPress: () => openEditor(source.id) }]}
      onClose={onClose}
    />
  );
}
