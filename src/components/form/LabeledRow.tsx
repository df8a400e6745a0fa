import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';

interface LabeledRowProps {
  label: string;
  icon?: IconComponent;
  children: ReactNode;
}

/** A ListGroup row whose control wraps below `label` when both do not fit on one line. */
export function LabeledRow({ label, icon, children }: LabeledRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
        <AppText style={styles.label}>{label}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.listRow,
    paddingHorizontal: sizes.listRowInset,
    paddingVertical: 10,
  },
  heading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
