import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useMeasuredSize } from '@/components/layout/useMeasuredSize';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

const MIN_COLUMN_WIDTH = 172;

interface GridColumns {
  columnCount: number;
  /** For the grid's container, which is narrower than the window beside a rail or a detail pane. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useGridColumns(): GridColumns {
  const { fontScale } = useWindowDimensions();
  const { hasLargeFont } = useBreakpoint();
  const { size, onLayout } = useMeasuredSize();
  const fittingCount = Math.floor(
    (size.width - spacing.lg) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)),
  );

  return { columnCount: Math.max(fittingCount, hasLargeFont ? 1 : 2), onLayout };
}
