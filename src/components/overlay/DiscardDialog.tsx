import type { ReactNode } from 'react';

import { useTranslation } from '@/core/i18n/I18nProvider';

import { ConfirmDialog } from './ConfirmDialog';
import type { OverlayProps } from './Portal';

interface DiscardDialogProps extends OverlayProps {
  title: string;
  onDiscard: () => void;
}

export function DiscardDialog({ onDiscard, ...dialogProps }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      actions={[{ label: t('common.discard'), variant: 'destructive', onPress: onDiscard }]}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
