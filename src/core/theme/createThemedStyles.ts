import { StyleSheet } from 'react-native';

import { type Colors, palettes } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };

  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
