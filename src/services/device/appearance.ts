import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../appearance';

export function createDeviceAppearance(): Appearance {
  return {
    setNativeTheme: (theme) =>
      NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
