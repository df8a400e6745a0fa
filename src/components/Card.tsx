import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { radius, sizes, spacing } from '@/core/theme/tokens';

interface CardProps {
  children: ReactNode;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, padded = false, style }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
  },
  padded: { paddingHorizontal: sizes.listRowInset, paddingVertical: spacing.md },
}));
