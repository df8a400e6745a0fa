import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { CurrentPosition } from './tracker/createPositionTracker';
import { usePositionTracker } from './tracker/PositionTrackerProvider';

/** Runs the watch while `isEnabled`. Otherwise it only reports what other consumers receive. */
export function useCurrentPosition(isEnabled = true): CurrentPosition {
  const { addConsumer, ...currentPosition } = useStore(usePositionTracker());
  useEffect(() => (isEnabled ? addConsumer() : undefined), [addConsumer, isEnabled]);
  return currentPosition;
}
