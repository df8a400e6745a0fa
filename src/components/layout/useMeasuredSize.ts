import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { Size } from '@/types/size';

interface MeasuredSize {
  /** The window's size until the first layout. */
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMeasuredSize(): MeasuredSize {
  const windowSize = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<Size | null>(null);
  const { width, height } = layoutSize ?? windowSize;

  return {
    size: { width, height },
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports an empty layout.
      if (layout.width > 0) setLayoutSize(layout);
    },
  };
}
