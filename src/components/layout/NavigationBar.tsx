import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';

import { useToastClearance } from '../overlay/useToastClearance';
import { type NavigationProps, NavigationTab } from './NavigationTab';

export function NavigationBar({ items, activeKey, onSelect }: NavigationProps): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance({ bottom: height });

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingLeft: left, paddingRight: right, paddingBottom: Math.max(bottom, spacing.sm) },
      ]}
    >
      {items.map((item) => (
        <NavigationTab
          key={item.key}
          item={item}
          isActive={item.key === activeKey}
          onSelect={onSelect}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  tab: { flexGrow: 1, flexShrink: 1 },
}));
