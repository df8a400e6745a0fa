import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from '../haptics';

/** A failure is ignored, because feedback must not fail the action that it confirms. */
export function createDeviceHaptics(): Haptics {
  return {
    playSuccess: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
    playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined),
  };
}
