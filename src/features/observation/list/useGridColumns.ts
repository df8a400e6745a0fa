import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

const MIN_COLUMN_WIDTH = 172;

interface GridColumns {
  columnCount: number;
  /** For the grid's container, which is narrower than the window beside a rail or a detail pane. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useGridColumns(): GridColumns {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { hasLargeFont } = useBreakpoint();
  const [containerWidth, setContainerWidth] = useState(windowWidth);
  const fittingCount = Math.floor(
    (containerWidth - spacing.lg) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)),
  );

  return {
    columnCount: Math.max(fittingCount, hasLargeFont ? 1 : 2),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen can report a width of 0, which would lose the scroll position.
      if (layout.width > 0) setContainerWidth(layout.width);
    },
  };
}
