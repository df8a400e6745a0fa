import { type ReactNode, useState } from 'react';

import { getDistanceM } from '@/core/coordinates/distance';
import type { LocationFix, Position } from '@/types/position';

import { ManualPositionOverlay } from './manual/ManualPositionOverlay';
import { PositionBanner } from './PositionBanner';
import { PositionCard } from './PositionCard';
import { getPositionNotice } from './positionNotice';
import {
  type PositionValue,
  restartSearch,
  setGpsPosition,
  setManualPosition,
} from './positionValue';
import { isLocationBlocked } from './tracker/watchLocation';
import { useCurrentPosition } from './useCurrentPosition';
import { useFixRefinement } from './useFixRefinement';
import { useSearchPhase } from './useSearchPhase';

interface PositionBlockProps<Value extends PositionValue> {
  value: Value;
  /** Receives the user's edits. */
  onChange: (value: Value) => void;
  /** Receives automatic fixes. */
  onRefine: (value: Value) => void;
  note?: string;
  initialCenter?: Position | null;
  /** Offered while no position can be found. */
  onKeepAsDraft?: () => void;
}

export function PositionBlock<Value extends PositionValue>({
  value,
  onChange,
  onRefine,
  note,
  initialCenter,
  onKeepAsDraft,
}: PositionBlockProps<Value>): ReactNode {
  const { position, searchStartedAt } = value;
  useFixRefinement(value, onRefine);
  const { access } = useCurrentPosition(false);
  const phase = useSearchPhase(searchStartedAt);
  const notice = getPositionNotice(position, access, phase);
  // A poor fix from an earlier visit must not be replaced by a better one from elsewhere.
  const canRestartSearch = notice === 'expired' || (notice === 'poorFix' && phase === 'timedOut');

  const [manualEntryState, setManualEntryState] = useState<'initial' | 'open' | 'closed'>(
    'initial',
  );
  if (notice === 'denied' && manualEntryState === 'initial') setManualEntryState('open');

  function handleSubmit(manualPosition: Position): void {
    setManualEntryState('closed');
    // An unchanged position keeps its source and accuracy.
    if (position && getDistanceM(position, manualPosition) === 0) return;
    onChange(setManualPosition(value, manualPosition));
  }

  function handleSelectFix(fix: LocationFix): void {
    setManualEntryState('closed');
    onChange(restartSearch(setGpsPosition(value, fix)));
  }

  return (
    <>
      {notice && (
        <PositionBanner
          notice={notice}
          onRestartSearch={canRestartSearch ? () => onChange(restartSearch(value)) : undefined}
          onKeepAsDraft={position ? undefined : onKeepAsDraft}
        />
      )}
      <PositionCard
        position={position}
        isSearching={!isLocationBlocked(access) && (phase === 'refining' || phase === 'timedOut')}
        note={note}
        onEnterManually={() => setManualEntryState('open')}
      />
      <ManualPositionOverlay
        visible={manualEntryState === 'open'}
        initialPosition={position}
        initialCenter={initialCenter}
        onSubmit={handleSubmit}
        onSelectFix={handleSelectFix}
        onClose={() => setManualEntryState('closed')}
      />
    </>
  );
}
