import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { FieldFrame } from './FieldFrame';

export interface FieldValueProps {
  value?: string;
  placeholder?: string;
  icon?: IconComponent;
  trailingIcon: IconComponent;
  scientific?: boolean;
  isInvalid?: boolean;
}

/** A read-only value in the box of an input. */
export function FieldValue({
  value,
  placeholder,
  icon,
  trailingIcon,
  scientific,
  isInvalid,
}: FieldValueProps): ReactNode {
  const hasValue = value !== undefined;

  return (
    <FieldFrame isInvalid={isInvalid} style={styles.frame}>
      {icon && <Icon icon={icon} color="onSurfaceVariant" />}
      <AppText
        color={hasValue ? 'onSurface' : 'onSurfaceVariant'}
        scientific={hasValue && scientific}
        style={styles.text}
      >
        {value ?? placeholder}
      </AppText>
      <Icon icon={trailingIcon} color="onSurfaceVariant" />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, paddingHorizontal: sizes.listRowInset, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
