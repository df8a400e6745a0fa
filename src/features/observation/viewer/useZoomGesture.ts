import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION } from './transition';
import { IDENTITY_TRANSFORM, panTransform, scaleTransform, type ZoomLayout } from './zoomTransform';

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DISTANCE = 48;
/** After a pan, the image travels as far as it would in this time at its release velocity. */
const MOMENTUM_SECONDS = 0.1;

interface ZoomOptions {
  layout: ZoomLayout;
  isActive: boolean;
  /** The pager's gestures, which a zoomed image takes precedence over. */
  pagerGestures: readonly PanGesture[];
}

interface Zoom {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isZoomed: boolean;
}

export function useZoomGesture({ layout, isActive, pagerGestures }: ZoomOptions): Zoom {
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const [isZoomed, setIsZoomed] = useState(false);
  const { width, height } = layout.viewport;

  // Leaving the page or rotating the device resets the zoom.
  useEffect(() => transform.set({ ...IDENTITY_TRANSFORM }), [transform, isActive, width, height]);

  useAnimatedReaction(
    () => transform.get().scale > 1,
    (current, previous) => {
      if (current !== (previous ?? false)) scheduleOnRN(setIsZoomed, current);
    },
  );

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .enabled(isZoomed)
    .averageTouches(true)
    .blocksExternalGesture(...(isZoomed ? pagerGestures : []))
    .onChange(({ changeX, changeY }) => {
      'worklet';
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, layout));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const delta = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
      transform.set(withTiming(panTransform(transform.get(), delta, layout), TRANSITION));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onEnd(({ x, y }, isSuccessful) => {
      'worklet';
      if (!isSuccessful) return;
      const current = transform.get();
      const target =
        current.scale > 1
          ? IDENTITY_TRANSFORM
          : scaleTransform(current, DOUBLE_TAP_SCALE, { x, y }, layout);
      transform.set(withTiming(target, TRANSITION));
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    animatedStyle,
    isZoomed,
  };
}
