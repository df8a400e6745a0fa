import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/core/theme/tokens';

import { EXIT_DURATION_MS } from './useLayerTransition';

/** Larger than a scroll view's touch slop, so content that overflows scrolls instead of dragging. */
const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetDrag {
  gesture: PanGesture;
  dragOffset: SharedValue<number>;
}

export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const dragOffset = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      'worklet';
      const shouldDismiss =
        isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (shouldDismiss) {
        scheduleOnRN(onDismiss);
      }
      // The owner may keep the sheet open, so it always returns, but only after a possible exit.
      const delayMs = shouldDismiss ? EXIT_DURATION_MS : 0;
      dragOffset.set(withDelay(delayMs, withTiming(0, { duration: motion.shortMs })));
    });

  return { gesture, dragOffset };
}
