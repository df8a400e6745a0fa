import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

interface ChipGroupProps {
  children: ReactNode;
  /** One scrolling line that extends through the screen gutter, instead of wrapped lines. */
  scrollable?: boolean;
}

export function ChipGroup({ children, scrollable = false }: ChipGroupProps): ReactNode {
  if (!scrollable) {
    return <View style={styles.wrapped}>{children}</View>;
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  // The vertical padding keeps the chips' hitSlop inside the scroll view, which clips touches.
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
