import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPageAfterSwipe, projectTranslation } from './paging';
import { TRANSITION } from './transition';

const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 200;
const OVERSCROLL_FACTOR = 0.3;

interface PagerOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  /** Height of the bottom strip in which no swipe starts. */
  excludedHeight: number;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

interface PagerGestures {
  gestures: readonly PanGesture[];
  /** For a row that holds all pages. */
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/**
 * A horizontal swipe turns the page and a downward swipe dismisses. Unlike a ScrollView's offset,
 * the position is counted in pages, so it stays valid when the device rotates.
 */
export function usePagerGestures({
  index,
  pageCount,
  pageWidth,
  excludedHeight,
  onIndexChange,
  onDismiss,
}: PagerOptions): PagerGestures {
  const position = useSharedValue(index);
  const dismissOffset = useSharedValue(0);

  useEffect(() => position.set(withTiming(index, TRANSITION)), [position, index]);

  const swipe = Gesture.Pan()
    .withTestId('viewer-swipe')
    .maxPointers(1)
    .hitSlop({ bottom: -excludedHeight })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      'worklet';
      const isOverscrolled = position.get() < 0 || position.get() > pageCount - 1;
      const distance = isOverscrolled ? changeX * OVERSCROLL_FACTOR : changeX;
      position.set(position.get() - distance / pageWidth);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const swipeFraction = projectTranslation(translationX, velocityX) / pageWidth;
      const nextIndex = isCompleted ? getPageAfterSwipe(index, pageCount, swipeFraction) : index;
      position.set(withTiming(nextIndex, TRANSITION));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const dismiss = Gesture.Pan()
    .withTestId('viewer-dismiss')
    .maxPointers(1)
    .hitSlop({ bottom: -excludedHeight })
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onChange(({ translationY }) => {
      'worklet';
      dismissOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      'worklet';
      if (isCompleted && projectTranslation(translationY, velocityY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        dismissOffset.set(withTiming(0, TRANSITION));
      }
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: -position.get() * pageWidth }, { translateY: dismissOffset.get() }],
  }));

  return { gestures: [swipe, dismiss], animatedStyle };
}
