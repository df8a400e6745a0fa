import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { sizes } from '@/core/theme/tokens';

export const formColumnStyle: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.formMaxWidth,
};

interface FormColumnProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Centres `children` and caps their width on a tablet. */
export function FormColumn({ children, style }: FormColumnProps): ReactNode {
  return <View style={[formColumnStyle, style]}>{children}</View>;
}
