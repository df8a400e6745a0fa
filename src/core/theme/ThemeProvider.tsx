import { createContext, type ReactNode, use } from 'react';

import { type Colors, type ColorScheme, palettes } from './colors';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: palettes.light },
  dark: { colorScheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** A nested provider overrides `colorScheme` for its subtree, as the camera does. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
