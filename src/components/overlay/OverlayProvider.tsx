import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createToastStore, ToastStoreContext } from '@/stores/toastStore';

import { OverlayLayer } from './OverlayLayer';
import { createOverlayStore, isLayerActive, OverlayStoreContext } from './overlayStore';
import { ToastHost } from './ToastHost';

interface OverlayProviderProps {
  children: ReactNode;
}

/** Draws `children`, then every open overlay in opening order, then the toast. */
export function OverlayProvider({ children }: OverlayProviderProps): ReactNode {
  const [overlayStore] = useState(createOverlayStore);
  const [toastStore] = useState(createToastStore);
  const layers = useStore(overlayStore, (state) => state.layers);
  const topmostLayer = layers.filter(isLayerActive).at(-1);

  return (
    <OverlayStoreContext value={overlayStore}>
      <ToastStoreContext value={toastStore}>
        <View style={styles.container}>
          {/* Without `collapsable`, a change of `aria-hidden` would reparent the native stack. */}
          <View
            aria-hidden={topmostLayer !== undefined}
            collapsable={false}
            style={styles.container}
          >
            {children}
          </View>
          {layers.map((layer) => (
            <OverlayLayer key={layer.id} layer={layer} isTopmost={layer === topmostLayer} />
          ))}
          <ToastHost />
        </View>
      </ToastStoreContext>
    </OverlayStoreContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
