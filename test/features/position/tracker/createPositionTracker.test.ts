import { createPositionTracker } from '@/features/position/tracker/createPositionTracker';
import { createFakeAppState } from '@test/fakes/appState';
import { createFakeLocation } from '@test/fakes/location';

let location: ReturnType<typeof createFakeLocation>;
let appState: ReturnType<typeof createFakeAppState>;

beforeEach(() => {
  jest.useFakeTimers();
  location = createFakeLocation();
  appState = createFakeAppState();
});

async function startTracker() {
  const { getState } = createPositionTracker({ location, appState });
  const removeConsumer = getState().addConsumer();
  await jest.advanceTimersByTimeAsync(0);
  return { getState, removeConsumer };
}

async function setForeground(isForeground: boolean) {
  appState.setForeground(isForeground);
  await jest.advanceTimersByTimeAsync(0);
}

describe('lifetime', () => {
  test('does not watch without a consumer', async () => {
    createPositionTracker({ location, appState });
    await jest.advanceTimersByTimeAsync(0);
    expect(location.getWatchCount()).toBe(0);
  });

  test('shares one watch among consumers', async () => {
    const { getState } = await startTracker();
    getState().addConsumer();
    await jest.advanceTimersByTimeAsync(0);
    expect(location.getWatchCount()).toBe(1);
  });

  test('keeps its fix when one screen replaces another', async () => {
    const { getState, removeConsumer } = await startTracker();
    location.fix = null;
    removeConsumer();
    await jest.advanceTimersByTimeAsync(500);
    getState().addConsumer();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getState().fix).toMatchObject({ accuracyM: 6 });
  });

  test('stops after the last consumer is removed', async () => {
    const { removeConsumer } = await startTracker();
    removeConsumer();
    await jest.advanceTimersByTimeAsync(2000);
    expect(location.getWatchCount()).toBe(0);
  });

  test('stops in the background', async () => {
    await startTracker();
    await setForeground(false);
    expect(location.getWatchCount()).toBe(0);
  });

  test('stops a watch that finishes starting in the background', async () => {
    const { watchPosition } = location;
    location.watchPosition = (...listeners) => {
      appState.setForeground(false);
      return watchPosition(...listeners);
    };
    await startTracker();
    expect(location.getWatchCount()).toBe(0);
  });

  test('resumes in the foreground', async () => {
    await startTracker();
    await setForeground(false);
    await setForeground(true);
    expect(location.getWatchCount()).toBe(1);
  });

  test('retries a watch that fails to start', async () => {
    jest.spyOn(location, 'watchPosition').mockRejectedValueOnce(new Error('Unavailable.'));
    await startTracker();
    await jest.advanceTimersByTimeAsync(3000);
    expect(location.getWatchCount()).toBe(1);
  });
});

describe('access', () => {
  test('requests an undetermined permission', async () => {
    location.permission.status = 'undetermined';
    const { getState } = await startTracker();
    expect(getState().access).toBe('granted');
  });

  test('does not prompt again on return to the foreground', async () => {
    location.permission.status = 'denied';
    const requestPermission = jest.spyOn(location, 'requestPermission');
    await startTracker();
    await setForeground(false);
    await setForeground(true);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('reads the permission again on return from the system settings', async () => {
    location.permission.status = 'denied';
    const { getState } = await startTracker();
    await setForeground(false);
    location.permission.status = 'granted';
    await setForeground(true);
    expect(getState().access).toBe('granted');
  });

  test('detects that the services were switched on without leaving the app', async () => {
    location.isServiceEnabled = false;
    const { getState } = await startTracker();
    location.isServiceEnabled = true;
    await jest.advanceTimersByTimeAsync(3000);
    expect(getState().access).toBe('granted');
  });

  test('reports the cause after a watch error', async () => {
    const { getState } = await startTracker();
    location.isServiceEnabled = false;
    location.emitError();
    await jest.advanceTimersByTimeAsync(3000);
    expect(getState()).toMatchObject({ access: 'servicesOff', fix: null });
  });
});

describe('current fix', () => {
  test('discards a fix older than 30 s', async () => {
    location.fix = null;
    const { getState } = await startTracker();
    location.emitFix({ timestamp: Date.now() - 30_001 });
    expect(getState().fix).toBeNull();
  });

  test('expires 30 s after the signal is lost', async () => {
    const { getState } = await startTracker();
    location.fix = null;
    await jest.advanceTimersByTimeAsync(30_000);
    expect(getState().fix).toBeNull();
  });

  test('is not fresh after the app was suspended with its timers', async () => {
    const { getState } = await startTracker();
    jest.setSystemTime(Date.now() + 60_000);
    expect(getState().getFreshFix()).toBeNull();
  });

  test('stays the more accurate one while the device is stationary', async () => {
    const { getState } = await startTracker();
    location.emitFix({ accuracyM: 40 });
    expect(getState().fix).toMatchObject({ accuracyM: 6 });
  });

  test('follows a moving device even to a less accurate fix', async () => {
    const { getState } = await startTracker();
    location.emitFix({ lat: 46.949, accuracyM: 20 });
    expect(getState().fix).toMatchObject({ lat: 46.949 });
  });
});
