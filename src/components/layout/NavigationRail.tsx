import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

import { DryasMark } from '../DryasMark';
import { type NavigationProps, NavigationTabs } from './NavigationTabs';

export function NavigationRail(props: NavigationProps): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const { isShort } = useBreakpoint();

  return (
    <View style={[styles.rail, { paddingTop: top + spacing.lg, paddingLeft: left }]}>
      {!isShort && <DryasMark size={48} variant="tile" />}
      <NavigationTabs {...props} style={styles.tabs} tabStyle={styles.tab} />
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
  tabs: { gap: spacing.lg },
  tab: { width: 88, paddingBottom: spacing.xs },
}));
