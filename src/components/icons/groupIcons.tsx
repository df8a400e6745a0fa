import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import type { GlyphProps, IconComponent } from '../Icon';

/** Draws `paths` as Lucide does: on a 24 × 24 grid, unfilled, with round caps and joins. */
function createIcon(paths: readonly string[]): IconComponent {
  return function GroupIcon({ size, color, strokeWidth }: GlyphProps): ReactNode {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={paths.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const FungusIcon = createIcon([
  'M2.5 11.5C3 6.5 7 3 12 3s9 3.5 9.5 8.5A1.4 1.4 0 0 1 20 13H4a1.4 1.4 0 0 1-1.5-1.5z',
  'M9.5 13 9 18.5a2.3 2.3 0 0 0 2.3 2.5h1.4a2.3 2.3 0 0 0 2.3-2.5L14.5 13',
  'M8 9h.01M12 6.5h.01M16 9.5h.01',
]);

export const AmphibianIcon = createIcon([
  'M4.3 9.5a3.4 3.4 0 1 1 6.1-2.5h3.2a3.4 3.4 0 1 1 6.1 2.5C21.2 10.7 22 12.1 22 13.7 22 17.5 17.5 20 12 20S2 17.5 2 13.7c0-1.6.8-3 2.3-4.2z',
  'M7 7.6h.01M17 7.6h.01',
  'M6.5 14c3 2.6 8 2.6 11 0',
]);

export const ButterflyIcon = createIcon([
  'M12 8v11M12 8 10 3.5M12 8l2-4.5',
  'M12 12C10 8 6.5 5 3.5 5 1.5 5 2 12 6.5 13.2 3 15 4.2 20 7.2 20c2.2 0 3.8-2.2 4.8-5',
  'M12 12c2-4 5.5-7 8.5-7 2 0 1.5 7-3 8.2C21 15 19.8 20 16.8 20c-2.2 0-3.8-2.2-4.8-5',
]);

export const DragonflyIcon = createIcon([
  'M12 2a1.8 1.8 0 1 0 0 3.6A1.8 1.8 0 0 0 12 2zM12 5.6V22',
  'M12 9.5C8 6 2 4.8 2 7.3s6 2.7 10 2.2zM12 9.5c4-3.5 10-4.7 10-2.2s-6 2.7-10 2.2z',
  'M12 12c-4 0-9.2 1.6-8.2 3.8S10 15.2 12 12zM12 12c4 0 9.2 1.6 8.2 3.8S14 15.2 12 12z',
]);

export const SpiderIcon = createIcon([
  'M12 7a2 2 0 1 0 0 4 2 2 0 0 0 0-4zM12 11a3.2 4 0 1 0 0 8 3.2 4 0 0 0 0-8z',
  'M10.5 7.5 8 5.5V2M13.5 7.5l2.5-2V2',
  'M10 10 5 9 3 6M14 10l5-1 2-3',
  'M9.3 12.5H5L2 15M14.7 12.5H19l3 2.5',
  'M8.8 15.5 6 17.5 5.5 22M15.2 15.5l2.8 2 .5 4.5',
]);
