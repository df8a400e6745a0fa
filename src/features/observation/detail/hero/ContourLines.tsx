import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/ThemeProvider';

const CONTOUR_PATH =
  'M-58 4C-62-22-38-40-14-43C8-46 22-52 42-40C62-28 66-6 58 14C50 34 30 42 6 44C-18 46-54 32-58 4Z';
const CONTOUR_SCALES = [1, 1.35, 1.8, 2.35, 2.85, 3.5, 4.3, 5.2, 6.2, 7.3];

/** Decorative map contours, centred on the parent and larger than it. */
export function ContourLines(): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={1000} height={440} viewBox="-500 -220 1000 440" style={styles.drawing}>
      {CONTOUR_SCALES.map((scale, index) => (
        <Path
          key={scale}
          d={CONTOUR_PATH}
          transform={`rotate(${index * 4}) scale(${scale})`}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.14}
          strokeWidth={1 / scale}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
