import { type ReactNode, useState } from 'react';

import { ConfirmDialog, type DialogAction } from '@/components/overlay/ConfirmDialog';
import type { OverlayProps } from '@/components/overlay/Portal';
import { useDateFormatter } from '@/core/datetime/useDateFormatter';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import { setGpsPosition, setManualPosition } from '@/features/position/positionValue';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import { useSearchPhase } from '@/features/position/useSearchPhase';
import type { Position } from '@/types/position';

import type { SightingFormValue } from './sightingForm';

export interface WereYouHereDialogProps extends OverlayProps {
  value: SightingFormValue;
  previousPosition: Position | null;
  /** Receives `value` with the chosen position. */
  onAnswer: (value: SightingFormValue) => void;
}

export function WereYouHereDialog(props: WereYouHereDialogProps): ReactNode {
  return props.visible ? <WereYouHereChoices {...props} /> : null;
}

function WereYouHereChoices({
  value,
  previousPosition,
  onAnswer,
  onClose,
}: WereYouHereDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { fix } = useCurrentPosition();
  const phase = useSearchPhase(value.searchStartedAt);
  const [isMapVisible, setIsMapVisible] = useState(false);

  function selectPosition(position: Position): void {
    onAnswer(setManualPosition(value, position));
  }

  // The fix of a saved sighting or of an old draft is not the current position.
  const hasCurrentPosition = phase === 'refining' || phase === 'timedOut';
  const actions: DialogAction[] = hasCurrentPosition
    ? [{ label: t('position.useCurrent'), onPress: () => onAnswer(value) }]
    : [
        { label: t('sighting.wereYouHere.keep'), onPress: () => onAnswer(value) },
        {
          label: t('position.useCurrent'),
          disabled: fix === null,
          onPress: () => fix && onAnswer(setGpsPosition(value, fix)),
        },
      ];
  if (previousPosition) {
    actions.push({
      label: t('sighting.wereYouHere.previous'),
      onPress: () => selectPosition(previousPosition),
    });
  }
  actions.push({ label: t('sighting.wereYouHere.map'), onPress: () => setIsMapVisible(true) });

  return (
    <>
      <ConfirmDialog
        visible={!isMapVisible}
        title={t('sighting.wereYouHere.title')}
        message={t('sighting.wereYouHere.message', { date: formatShortDateTime(value.observedAt) })}
        actions={actions}
        onClose={onClose}
      />
      <ManualPositionOverlay
        visible={isMapVisible}
        initialPosition={value.position}
        onSubmit={selectPosition}
        onClose={() => setIsMapVisible(false)}
      />
    </>
  );
}
