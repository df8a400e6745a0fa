import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, use } from 'react';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { NavigationRail } from '@/components/layout/NavigationRail';
import { DefaultEdgesContext } from '@/components/layout/Screen';
import { useTranslation } from '@/core/i18n/I18nProvider';
import { useBreakpoint } from '@/core/theme/useBreakpoint';

/** NavigationRail pads the left edge itself. */
const EDGES_BESIDE_RAIL = ['top', 'right'] as const;

export function TabLayout(): ReactNode {
  const { isTablet } = useBreakpoint();
  const defaultEdges = use(DefaultEdgesContext);
  return (
    <DefaultEdgesContext value={isTablet ? EDGES_BESIDE_RAIL : defaultEdges}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="album" />
        <Tabs.Screen name="search" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </DefaultEdgesContext>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const Navigation = isTablet ? NavigationRail : NavigationBar;
  const activeKey = state.routes[state.index]?.name ?? 'index';
  const items = [
    { key: 'index', label: t('shell.tabs.gallery'), icon: LayoutGrid },
    { key: 'album', label: t('shell.tabs.album'), icon: BookOpen },
    { key: 'search', label: t('shell.tabs.search'), icon: Search },
    { key: 'settings', label: t('shell.tabs.settings'), icon: Settings },
  ];

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    // On the active tab, this event pops its stack or scrolls its list to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (routeName !== activeKey) navigation.navigate(routeName);
  }

  return <Navigation items={items} activeKey={activeKey} onSelect={selectTab} />;
}
