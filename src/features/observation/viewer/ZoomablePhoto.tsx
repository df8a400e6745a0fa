import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Size } from '@/types/size';

import { useZoomGesture } from './useZoomGesture';
import { getFittedSize, getOversamplingFactor } from './zoomTransform';

interface ZoomablePhotoProps {
  uri: string;
  accessibilityLabel: string;
  viewport: Size;
  isActive: boolean;
  pagerGestures: readonly PanGesture[];
  onError: () => void;
}

export function ZoomablePhoto({
  uri,
  accessibilityLabel,
  viewport,
  isActive,
  pagerGestures,
  onError,
}: ZoomablePhotoProps): ReactNode {
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const layout = { viewport, content: getFittedSize(imageSize ?? viewport, viewport) };
  const { gesture, animatedStyle, isZoomed } = useZoomGesture({ layout, isActive, pagerGestures });
  // Image decodes to the size of its view, so a zoomed photo gets a larger view that is scaled back.
  const oversamplingFactor = isZoomed ? getOversamplingFactor(layout.content, PixelRatio.get()) : 1;

  // The detector's view is not transformed, so its events are in viewport coordinates.
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.viewport}>
        <Animated.View testID="zoom-layer" style={[styles.layer, animatedStyle]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            // A later load reports a differently rounded size, which would resize and reload again.
            onLoad={({ source }) => setImageSize((size) => size ?? source)}
            onError={onError}
            style={{
              width: viewport.width * oversamplingFactor,
              height: viewport.height * oversamplingFactor,
              transform: [{ scale: 1 / oversamplingFactor }],
            }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
