import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, use, useSyncExternalStore } from 'react';

/** Whether the enclosing overlay is active. Its content has no route of its own. */
export const IsLayerActiveContext = createContext(true);

/** Like the router's `useIsFocused`, but also valid inside an overlay and outside a navigator. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const isLayerActive = use(IsLayerActiveContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', onChange);
    const removeBlurListener = navigation?.addListener('blur', onChange);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  const isRouteFocused = useSyncExternalStore(
    subscribeToFocus,
    () => navigation?.isFocused() ?? true,
  );
  return isRouteFocused && isLayerActive;
}
