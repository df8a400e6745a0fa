import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
}

export function SectionLabel({ title }: SectionLabelProps): ReactNode {
  return (
    <AppText variant="label" accessibilityRole="header" style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
