import { useWindowDimensions } from 'react-native';

import { breakpoints } from './tokens';

interface Breakpoint {
  /** A small phone or a large font leaves no width for a badge beside a name. */
  isNarrow: boolean;
  /** A navigation rail replaces the tab bar. */
  isTablet: boolean;
  /** Two panes fit side by side. */
  isWide: boolean;
  /** A phone in landscape or a large font leaves no height for a heading that does not scroll. */
  isShort: boolean;
  /** One long word can fill a phone's width, so text needs the whole line. */
  hasLargeFont: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < breakpoints.narrow,
    isTablet: width >= breakpoints.tablet,
    isWide: width >= breakpoints.wide,
    isShort: height / fontScale < breakpoints.short,
    hasLargeFont: fontScale >= breakpoints.largeFontScale,
  };
}
