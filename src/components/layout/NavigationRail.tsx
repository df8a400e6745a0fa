import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';

import { DryasMark } from '../DryasMark';
import { type NavigationProps, NavigationTabs } from './NavigationTabs';

export function NavigationRail(props: NavigationProps): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.rail, { paddingTop: top + spacing.lg, paddingLeft: left }]}>
      <DryasMark size={48} variant="tile" />
      <NavigationTabs {...props} tabStyle={styles.tab} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: {
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
  },
  tab: { width: 88, paddingBottom: spacing.xs },
}));
