import { type ReactNode, useEffect, useState } from 'react';

import { BottomSheet } from '@/components/overlay/BottomSheet';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { SightingSheet } from '@/features/sighting/SightingSheet';
import { useToastStore } from '@/stores/toastStore';
import type { ObservationSummary } from '@/types/observation';

import { CaptureChoices } from './CaptureChoices';
import { SeenAgainSection } from './seenAgain/SeenAgainSection';
import { usePendingSelection } from './usePendingSelection';

export function CaptureSheet({ visible, onClose }: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const [selectedObservation, setSelectedObservation] = useState<ObservationSummary | null>(null);
  const dismissToast = useToastStore((state) => state.dismissToast);
  usePendingSelection();

  // The previous sighting's toast would cover a row, with its Undo beside that row's button.
  useEffect(() => {
    if (visible) dismissToast();
  }, [dismissToast, visible]);

  function openSightingSheet(observation: ObservationSummary): void {
    onClose();
    setSelectedObservation(observation);
  }

  return (
    <>
      <BottomSheet visible={visible} title={t('capture.title')} onClose={onClose}>
        <CaptureChoices onClose={onClose} />
        <SeenAgainSection onClose={onClose} onPositionRequired={openSightingSheet} />
      </BottomSheet>
      {selectedObservation && (
        <SightingSheet
          visible
          observation={selectedObservation}
          onClose={() => setSelectedObservation(null)}
        />
      )}
    </>
  );
}
