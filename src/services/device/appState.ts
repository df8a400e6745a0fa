import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../appState';

export function createDeviceAppState(): AppState {
  return {
    // iOS reports `inactive` while it shows a permission prompt, which still is the foreground.
    isForeground: () => NativeAppState.currentState !== 'background',
    subscribe: (onChange) => {
      const subscription = NativeAppState.addEventListener('change', onChange);
      return () => subscription.remove();
    },
  };
}
