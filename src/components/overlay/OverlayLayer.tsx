import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLayerActive, type Layer, useOverlayStore } from './overlayStore';
import { IsLayerActiveContext } from './useIsScreenFocused';
import { EXIT_DURATION_MS } from './useLayerTransition';
import { subscribeToBackPress } from '../subscribeToBackPress';

interface OverlayLayerProps {
  layer: Layer;
  isTopmost: boolean;
}

export function OverlayLayer({ layer, isTopmost }: OverlayLayerProps): ReactNode {
  const { id, content, isClosing, isScreenFocused } = layer;
  const removeLayer = useOverlayStore((state) => state.removeLayer);

  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => removeLayer(id), EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [id, isClosing, removeLayer]);

  // BackHandler calls the newest listener first. Subscribing again on each update of `layer`
  // keeps this listener ahead of any that the owning screen added in the same render.
  useEffect(
    () => (isTopmost ? subscribeToBackPress(layer.onClose) : undefined),
    [isTopmost, layer],
  );

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={() => layer.onClose()}
      style={[
        StyleSheet.absoluteFill,
        isClosing && styles.closing,
        !isScreenFocused && styles.hidden,
      ]}
    >
      <IsLayerActiveContext value={isLayerActive(layer)}>{content}</IsLayerActiveContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Absorbs the second tap of a double tap, which must reach neither the layer nor the screen.
  closing: { pointerEvents: 'box-only' },
  hidden: { display: 'none' },
});
