import { useWindowDimensions } from 'react-native';

import { breakpoints } from './tokens';

interface Breakpoint {
  /** A navigation rail replaces the tab bar. */
  isTablet: boolean;
  /** Two panes fit side by side. */
  isWide: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  return { isTablet: width >= breakpoints.tablet, isWide: width >= breakpoints.wide };
}
