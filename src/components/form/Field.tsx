import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { SupportingText } from '../SupportingText';
import { FieldError } from './FieldError';

interface FieldProps {
  children: ReactNode;
  label?: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Stacks a label, a control, its error and its hint. */
export function Field({ children, label, error, hint, style }: FieldProps): ReactNode {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      <SupportingText>{hint}</SupportingText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
