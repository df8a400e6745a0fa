import type { LocationFix } from '@/types/position';

import { createFakePermission } from './permission';

const DEFAULT_FIX = { lat: 46.948, lon: 7.4474, accuracyM: 6 };
const FIX_INTERVAL_MS = 5000;

interface Watch {
  onFix: (fix: LocationFix) => void;
  onError: () => void;
}

/** A watch receives `fix` when it starts and then at intervals. Set `fix` to null for no signal. */
export function createFakeLocation() {
  const watches = new Set<Watch>();
  const permission = createFakePermission();
  const location = {
    permission,
    isApproximate: false,
    isServiceEnabled: true,
    fix: DEFAULT_FIX as Omit<LocationFix, 'timestamp'> | null,
    getPermission: async () => ({
      status: await permission.getStatus(),
      isApproximate: location.isApproximate,
    }),
    requestPermission: async () => ({
      status: await permission.requestAccess(),
      isApproximate: location.isApproximate,
    }),
    isEnabled: async () => location.isServiceEnabled,
    watchPosition: async (onFix: Watch['onFix'], onError: Watch['onError']) => {
      function sendFix() {
        if (location.fix) onFix({ ...location.fix, timestamp: Date.now() });
      }
      const watch = { onFix, onError };
      const interval = setInterval(sendFix, FIX_INTERVAL_MS);
      watches.add(watch);
      sendFix();
      return () => {
        clearInterval(interval);
        watches.delete(watch);
      };
    },
    /** Sends a fix at once, and repeats it from then on. */
    emitFix: (overrides: Partial<LocationFix> = {}) => {
      const fix = { ...DEFAULT_FIX, timestamp: Date.now(), ...overrides };
      location.fix = fix;
      watches.forEach((watch) => watch.onFix(fix));
    },
    emitError: () => watches.forEach((watch) => watch.onError()),
    getWatchCount: () => watches.size,
  };
  return location;
}
