import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { SupportingText } from '../SupportingText';

interface LargeTitleProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  scientific?: boolean;
}

export function LargeTitle({ title, subtitle, actions, scientific }: LargeTitleProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.textColumn}>
        <AppText variant="title" scientific={scientific} accessibilityRole="header">
          {title}
        </AppText>
        <SupportingText>{subtitle}</SupportingText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  textColumn: { flex: 1 },
});
