import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useDatabaseMutation } from '@/db/hooks/useDatabaseMutation';
import { useDraftRegistry } from '@/features/observation/draft/DraftProvider';

import type { DraftSummary } from './listDraftSummaries';

interface DiscardDraftDialogProps {
  summary: DraftSummary;
  onClose: () => void;
}

export function DiscardDraftDialog({ summary, onClose }: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation();
  const registry = useDraftRegistry();
  const { showSaveError } = useSaveFeedback();
  const { mutate: discardDraft, isPending } = useDatabaseMutation(
    () => registry.discardDraft(summary.id),
    {
      onSuccess: onClose,
      onError: showSaveError,
    },
  );

  return (
    <ConfirmDialog
      visible
      title={t('capture.drafts.discardTitle')}
      message={t(
        summary.draft?.base ? 'capture.drafts.discardEditMessage' : 'capture.drafts.discardMessage',
      )}
      actions={[
        {
          label: t('common.discard'),
          variant: 'destructive',
          loading: isPending,
          onPress: discardDraft,
        },
      ]}
      onClose={onClose}
    />
  );
}
