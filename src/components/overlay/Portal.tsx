import { type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { ThemeProvider, useTheme } from '@/core/theme/ThemeProvider';

import { useOverlayStore } from './overlayStore';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface OverlayProps {
  visible: boolean;
  /** A request to close. The overlay stays open for as long as `visible` is true. */
  onClose: () => void;
}

interface PortalProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` as a layer of OverlayProvider while mounted. Of the contexts between
 * OverlayProvider and this component, only the theme reaches `children`.
 */
export function Portal({ onClose, children }: PortalProps): null {
  const id = useId();
  const { colorScheme } = useTheme();
  const isScreenFocused = useIsScreenFocused();
  const upsertLayer = useOverlayStore((state) => state.upsertLayer);
  const closeLayer = useOverlayStore((state) => state.closeLayer);

  useLayoutEffect(() => {
    // Otherwise the keyboard keeps typing into a field that the layer covers.
    Keyboard.dismiss();
    return () => closeLayer(id);
  }, [closeLayer, id]);

  useLayoutEffect(() => {
    const content = <ThemeProvider colorScheme={colorScheme}>{children}</ThemeProvider>;
    upsertLayer({ id, content, onClose, isScreenFocused, isClosing: false });
  }, [children, colorScheme, id, isScreenFocused, onClose, upsertLayer]);

  return null;
}
