import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useTranslation } from '@/core/i18n/I18nProvider';

import { CaptureChoices } from './CaptureChoices';
import { usePendingSelection } from './usePendingSelection';

export function CaptureSheet({ visible, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  usePendingSelection();

  return (
    <BottomSheet visible={visible} title={t('capture.title')} onClose={onClose}>
      <CaptureChoices onClose={onClose} />
    </BottomSheet>
  );
}
