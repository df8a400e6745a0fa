import { useEffect, useEffectEvent } from 'react';

import { applyFix, type PositionValue } from './positionValue';
import { useCurrentPosition } from './useCurrentPosition';

/** Watches the position and calls `onRefine` whenever a fix improves `value`. */
export function useFixRefinement<Value extends PositionValue>(
  value: Value | null,
  onRefine: (value: Value) => void,
): void {
  const { fix } = useCurrentPosition(value !== null && value.searchStartedAt !== null);
  const handleRefine = useEffectEvent(onRefine);

  useEffect(() => {
    if (value === null) return;
    const refinedValue = applyFix(value, fix);
    if (refinedValue !== value) handleRefine(refinedValue);
  }, [fix, value]);
}
