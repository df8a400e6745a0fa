import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceKeepAwake } from '@/services/device/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const keepAwake = createDeviceKeepAwake();

beforeEach(() => {
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
});

test('a failed task releases its wake lock', async () => {
  await keepAwake.runTask(() => Promise.reject(new Error('ENOSPC'))).catch(() => undefined);

  const tag = jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0];
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(tag);
});

test('a task runs although the wake lock is unavailable', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValue(new Error('No current activity.'));
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('No current activity.'));

  expect(await keepAwake.runTask(async () => 'result')).toBe('result');
});
