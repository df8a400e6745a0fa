import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@/core/useRequiredContext';

export interface Layer {
  id: string;
  content: ReactNode;
  onClose: () => void;
  isScreenFocused: boolean;
  /** True during the exit transition. */
  isClosing: boolean;
}

interface OverlayState {
  /** In opening order, so the last layer is drawn on top. */
  layers: readonly Layer[];
  upsertLayer: (layer: Layer) => void;
  closeLayer: (id: string) => void;
  removeLayer: (id: string) => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>()((set) => ({
    layers: [],
    upsertLayer: (layer) =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
          ? layers.map((existing) => (existing.id === layer.id ? layer : existing))
          : [...layers, layer],
      })),
    closeLayer: (id) =>
      set(({ layers }) => ({
        layers: layers.map((layer) => (layer.id === id ? { ...layer, isClosing: true } : layer)),
      })),
    removeLayer: (id) =>
      set(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
  }));
}

export function isLayerActive(layer: Layer): boolean {
  return layer.isScreenFocused && !layer.isClosing;
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore<Selection>(
  selector: (state: OverlayState) => Selection,
): Selection {
  return useStore(useRequiredContext(OverlayStoreContext, 'OverlayProvider'), selector);
}
