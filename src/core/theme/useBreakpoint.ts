import { useWindowDimensions } from 'react-native';

import { breakpoints } from './tokens';

interface Breakpoint {
  /** A small phone or a large font leaves no width for a badge beside a name. */
  isNarrow: boolean;
  /** A navigation rail replaces the tab bar. */
  isTablet: boolean;
  /** Two panes fit side by side. */
  isWide: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < breakpoints.narrow,
    isTablet: width >= breakpoints.tablet,
    isWide: width >= breakpoints.wide,
  };
}
