import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { brandColors } from '@/core/theme/colors';

const PETAL_PATH =
  'M0-6C-6-12-11.5-23-11.5-33C-11.5-42-6.5-49 0-49S11.5-42 11.5-33C11.5-23 6-12 0-6Z';
const PETAL_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

interface DryasMarkProps {
  size: number;
  variant?: 'outline' | 'tile';
}

/** The eight-petalled mountain avens. */
export function DryasMark({ size, variant = 'outline' }: DryasMarkProps): ReactNode {
  const isTile = variant === 'tile';

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {isTile && (
          <Rect x={-50} y={-50} width={100} height={100} rx={25} fill={brandColors.green} />
        )}
        <G transform={`scale(${isTile ? 0.68 : 1})`} stroke={brandColors.green} strokeWidth={1.3}>
          {PETAL_ANGLES.map((angle) => (
            <Path
              key={angle}
              d={PETAL_PATH}
              transform={`rotate(${angle})`}
              fill={brandColors.white}
            />
          ))}
          <Circle r={13.5} fill={brandColors.gold} />
        </G>
      </Svg>
    </View>
  );
}
