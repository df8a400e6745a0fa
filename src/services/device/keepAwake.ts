import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createId } from '@/core/createId';

import type { KeepAwake } from '../keepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  return {
    runTask: async (task) => {
      const tag = createId();
      // Android rejects both calls when there is no current activity, which must not fail `task`.
      await activateKeepAwakeAsync(tag).catch(() => undefined);
      try {
        return await task();
      } finally {
        await deactivateKeepAwake(tag).catch(() => undefined);
      }
    },
  };
}
