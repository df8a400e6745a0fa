import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';

import { type NavigationProps, NavigationTabs } from './NavigationTabs';
import { useToastClearance } from '../overlay/useToastClearance';

export function NavigationBar(props: NavigationProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance({ bottom: height });

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingLeft: left, paddingRight: right, paddingBottom: Math.max(bottom, spacing.sm) },
      ]}
    >
      <NavigationTabs {...props} style={styles.tabs} tabStyle={styles.tab} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  tabs: { flexDirection: 'row', justifyContent: 'space-around' },
  // Slightly under a quarter, which leaves room for one long label at 320 dp.
  tab: { flexShrink: 1, minWidth: '23%', paddingHorizontal: spacing.xs },
}));
