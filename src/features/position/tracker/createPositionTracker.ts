import { createStore, type StoreApi } from 'zustand';

import type { LocationFix } from '@/types/position';

import { isFixFresh, MAX_FIX_AGE_MS, selectCurrentFix } from './fixSelection';
import {
  isLocationBlocked,
  type LocationAccess,
  type TrackerServices,
  watchLocation,
} from './watchLocation';

export interface CurrentPosition {
  access: LocationAccess;
  /** Where the user is now; null without a fix from the last 30 s. */
  fix: LocationFix | null;
  /** For event handlers: reads `fix` and checks its age at the time of the call. */
  getFreshFix: () => LocationFix | null;
}

interface TrackerState extends CurrentPosition {
  /** The watch runs while there is a consumer. Returns a function that removes this one. */
  addConsumer: () => () => void;
}

export type PositionTracker = StoreApi<TrackerState>;

/** Covers the interval between one screen's unmount and the next screen's mount. */
const STOP_DELAY_MS = 2000;

export function createPositionTracker(services: TrackerServices): PositionTracker {
  return createStore<TrackerState>((set, get) => {
    let consumerCount = 0;
    let stopWatch: (() => void) | null = null;
    let stopTimeout: ReturnType<typeof setTimeout> | undefined;
    let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

    function clearFix(): void {
      clearTimeout(expiryTimeout);
      set({ fix: null });
    }

    function handleFix(nextFix: LocationFix): void {
      if (!isFixFresh(nextFix)) return;
      const fix = selectCurrentFix(get().fix, nextFix);
      clearTimeout(expiryTimeout);
      expiryTimeout = setTimeout(clearFix, fix.timestamp + MAX_FIX_AGE_MS - Date.now());
      set({ fix });
    }

    function handleAccess(access: LocationAccess): void {
      if (isLocationBlocked(access)) clearFix();
      set({ access });
    }

    function stopTracking(): void {
      stopWatch?.();
      stopWatch = null;
      clearFix();
      set({ access: 'pending' });
    }

    return {
      access: 'pending',
      fix: null,
      getFreshFix: () => {
        const { fix } = get();
        return fix && isFixFresh(fix) ? fix : null;
      },
      addConsumer: () => {
        consumerCount += 1;
        clearTimeout(stopTimeout);
        stopWatch ??= watchLocation(services, { onAccess: handleAccess, onFix: handleFix });
        return () => {
          consumerCount -= 1;
          if (consumerCount === 0) stopTimeout = setTimeout(stopTracking, STOP_DELAY_MS);
        };
      },
    };
  });
}
