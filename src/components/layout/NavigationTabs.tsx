import type { ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { spacing } from '@/core/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { Touchable } from '../Touchable';

/** iOS ignores the roles `tab` and `tablist`; VoiceOver reads the children of a `tabbar` as tabs. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface NavigationItem {
  key: string;
  label: string;
  icon: IconComponent;
}

export interface NavigationProps {
  items: readonly NavigationItem[];
  activeKey: string;
  onSelect: (key: string) => void;
}

interface NavigationTabsProps extends NavigationProps {
  style: StyleProp<ViewStyle>;
  tabStyle: StyleProp<ViewStyle>;
}

export function NavigationTabs({
  items,
  activeKey,
  onSelect,
  style,
  tabStyle,
}: NavigationTabsProps): ReactNode {
  return (
    <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={style}>
      {items.map((item) => (
        <NavigationTab
          key={item.key}
          item={item}
          isActive={item.key === activeKey}
          onSelect={onSelect}
          style={tabStyle}
        />
      ))}
    </View>
  );
}

interface NavigationTabProps {
  item: NavigationItem;
  isActive: boolean;
  onSelect: (key: string) => void;
  style?: StyleProp<ViewStyle>;
}

function NavigationTab({ item, isActive, onSelect, style }: NavigationTabProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      accessibilityLabel={item.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={item.label}
      onPress={() => onSelect(item.key)}
      style={[styles.tab, style]}
    >
      <View collapsable={false} style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon icon={item.icon} size={24} color={color} />
      </View>
      <AppText
        variant={isActive ? 'tabStrong' : 'tab'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {item.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: { paddingHorizontal: spacing.lg, paddingVertical: 3, borderRadius: 10 },
  activeIndicator: { backgroundColor: colors.primaryContainer },
  // `adjustsFontSizeToFit` does not scale `lineHeight`. When pixel rounding makes the frame shorter
  // than that, no font size fits and iOS falls back to 4 pt.
  label: { lineHeight: undefined },
}));
