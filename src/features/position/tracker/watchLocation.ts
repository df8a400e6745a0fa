import type { Services } from '@/services/services';
import type { LocationFix } from '@/types/position';

export type LocationAccess = 'pending' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

export type TrackerServices = Pick<Services, 'location' | 'appState'>;

interface WatchListeners {
  onAccess: (access: LocationAccess) => void;
  onFix: (fix: LocationFix) => void;
}

const RETRY_DELAY_MS = 3000;

export function isLocationBlocked(access: LocationAccess): access is 'denied' | 'servicesOff' {
  return access === 'denied' || access === 'servicesOff';
}

/**
 * Requests the permission once, then watches whenever the app is in the foreground. Returns a
 * function that stops watching.
 */
export function watchLocation(
  { location, appState }: TrackerServices,
  { onAccess, onFix }: WatchListeners,
): () => void {
  // `readAccess` reports the outcome, also when the request fails.
  const permissionRequest = requestMissingPermission().catch(() => undefined);
  let controller = new AbortController();

  /** Android reports an expired "Only this time" grant as denied, yet prompts for it again. */
  async function requestMissingPermission(): Promise<void> {
    const { status } = await location.getPermission();
    if (status !== 'granted') await location.requestPermission();
  }

  async function readAccess(): Promise<LocationAccess> {
    await permissionRequest;
    // This comes first because iOS reports the permission as denied while the services are off.
    if (!(await location.isEnabled())) return 'servicesOff';
    const { status, isApproximate } = await location.getPermission();
    if (status !== 'granted') return 'denied';
    return isApproximate ? 'approximate' : 'granted';
  }

  async function startWatch(signal: AbortSignal): Promise<void> {
    const access = await readAccess();
    if (signal.aborted) return;
    onAccess(access);
    // Android's quick settings switch the services on without an app state change.
    if (access === 'servicesOff') scheduleRetry(signal);
    if (isLocationBlocked(access)) return;

    const stopWatch = await location.watchPosition(onFix, () => scheduleRetry(signal));
    addAbortListener(signal, stopWatch);
  }

  function scheduleRetry(signal: AbortSignal): void {
    const timeout = setTimeout(restartWatch, RETRY_DELAY_MS);
    addAbortListener(signal, () => clearTimeout(timeout));
  }

  function restartWatch(): void {
    controller.abort();
    if (!appState.isForeground()) return;
    controller = new AbortController();
    const { signal } = controller;
    startWatch(signal).catch(() => scheduleRetry(signal));
  }

  const unsubscribe = appState.subscribe(restartWatch);
  restartWatch();
  return () => {
    unsubscribe();
    controller.abort();
  };
}

function addAbortListener(signal: AbortSignal, callback: () => void): void {
  if (signal.aborted) callback();
  else signal.addEventListener('abort', callback);
}
