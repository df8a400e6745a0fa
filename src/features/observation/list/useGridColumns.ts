import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { spacing } from '@/core/theme/tokens';

const MIN_COLUMN_WIDTH = 172;
const LARGE_FONT_SCALE = 1.5;

interface GridColumns {
  columnCount: number;
  /** For the grid's container, which is narrower than the window beside a rail or a detail pane. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useGridColumns(): GridColumns {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(windowWidth);
  const fittingCount = Math.floor(
    (containerWidth - spacing.lg) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)),
  );

  return {
    columnCount: Math.max(fittingCount, fontScale < LARGE_FONT_SCALE ? 2 : 1),
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen can report a width of 0, which would lose the scroll position.
      if (layout.width > 0) setContainerWidth(layout.width);
    },
  };
}
