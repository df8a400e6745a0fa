import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '@/components/Badge';

interface MediaCounterProps {
  index: number;
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function MediaCounter({ index, count, style }: MediaCounterProps): ReactNode {
  return count > 1 && <Badge tone="overPhoto" label={`${index + 1} / ${count}`} style={style} />;
}
