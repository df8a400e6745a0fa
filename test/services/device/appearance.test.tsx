import { Appearance } from 'react-native';

import { createDeviceAppearance } from '@/services/device/appearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('the theme %s sets the native colour scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDeviceAppearance().setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
