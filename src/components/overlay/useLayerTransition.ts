import { use, useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/core/theme/tokens';

import { IsLayerActiveContext } from './useIsScreenFocused';

export const EXIT_DURATION_MS = motion.shortMs;

/** Returns the enclosing layer's transition progress, from 0 (closed) to 1 (open). */
export function useLayerTransition(): SharedValue<number> {
  const isActive = use(IsLayerActiveContext);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isActive ? 1 : 0, {
        duration: isActive ? motion.longMs : EXIT_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [isActive, progress]);

  return progress;
}
