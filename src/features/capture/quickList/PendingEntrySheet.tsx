import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { BottomSheet } from '@/components/overlay/BottomSheet';
import { MINUTE_MS } from '@/core/datetime/durations';
import { getEpochMs } from '@/core/datetime/sightingTime';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { getTaxonDisplayName } from '@/core/observation/displayName';
import { ManualPositionOverlay } from '@/features/position/manual/ManualPositionOverlay';
import { createGpsPosition, createManualPosition } from '@/features/position/positionValue';
import { isLocationBlocked } from '@/features/position/tracker/watchLocation';
import { useCurrentPosition } from '@/features/position/useCurrentPosition';
import type { LocationFix, SightingPosition } from '@/types/position';
import type { SightingInput, SightingTime } from '@/types/sighting';
import type { TaxonSummary } from '@/types/taxon';

import type { ListPosition } from './useListPosition';
import { PositionChoices } from '../PositionChoices';

/** The user must confirm a later fix, because they may have moved since the tap. */
export const MAX_FIX_DELAY_MS = MINUTE_MS;

/** A taxon that was tapped without a usable fix, as happens right after unlocking the device. */
export interface PendingEntry {
  taxon: TaxonSummary;
  time: SightingTime;
}

interface PendingEntrySheetProps {
  entry: PendingEntry;
  listPosition: ListPosition;
  previousSighting: SightingInput | null;
  onResolve: (position: SightingPosition) => void;
  onClose: () => void;
}

/** Resolves with the first usable fix, unless the user chooses a position before it arrives. */
export function PendingEntrySheet({
  entry,
  listPosition,
  previousSighting,
  onResolve,
  onClose,
}: PendingEntrySheetProps): ReactNode {
  const { t, language } = useTranslation();
  const { access, fix, getFreshFix } = useCurrentPosition();
  const [isMapVisible, setIsMapVisible] = useState(isLocationBlocked(access));

  const handleFix = useEffectEvent(({ timestamp }: LocationFix) => {
    const position = listPosition.resolvePosition(getFreshFix());
    const isWithinMaxDelay = timestamp - getEpochMs(entry.time) <= MAX_FIX_DELAY_MS;
    if (position && isWithinMaxDelay && !isMapVisible) onResolve(position);
  });
  useEffect(() => {
    if (fix) handleFix(fix);
  }, [fix]);

  function submitChoice(position: SightingPosition): void {
    listPosition.applyChoice(position);
    onResolve(position);
  }

  return isMapVisible ? (
    <ManualPositionOverlay
      visible
      initialPosition={null}
      initialCenter={previousSighting}
      onSubmit={(position) => submitChoice(createManualPosition(position))}
      onSelectFix={(selectedFix) => submitChoice(createGpsPosition(selectedFix))}
      onClose={onClose}
    />
  ) : (
    <BottomSheet
      visible
      title={t('position.searching')}
      subtitle={t('quickRecord.position.pending', {
        name: getTaxonDisplayName(entry.taxon, language).text,
      })}
      onClose={onClose}
    >
      <PositionChoices
        previousSighting={previousSighting}
        onSelectPrevious={(sighting) => onResolve(createManualPosition(sighting))}
        onSelectFix={(selectedFix) => submitChoice(createGpsPosition(selectedFix))}
        onOpenMap={() => setIsMapVisible(true)}
      />
    </BottomSheet>
  );
}
