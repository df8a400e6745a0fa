import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { useTheme } from '@/core/theme/ThemeProvider';
import { motion } from '@/core/theme/tokens';
import { BatchSelectionProvider } from '@/features/capture/batchImport/BatchSelectionProvider';
import { TileCacheProvider } from '@/features/map/tiles/TileCacheProvider';
import { DraftProvider } from '@/features/observation/draft/DraftProvider';
import { PositionTrackerProvider } from '@/features/position/tracker/PositionTrackerProvider';

/**
 * Modal routes are ordinary stack screens that slide up. A native modal would cover the overlay
 * host, and its dismiss gesture would bypass the screen's own close handling.
 */
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: motion.longMs,
  gestureEnabled: false,
} as const;

export function RootLayout(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <GestureHandlerRootView>
      <NavigationThemeProvider value={navigationTheme}>
        <TileCacheProvider>
          <DraftProvider>
            <PositionTrackerProvider>
              <BatchSelectionProvider>
                <OverlayProvider>
                  <Stack
                    screenOptions={({ route }) => ({
                      headerShown: false,
                      ...(route.name.startsWith('(modals)') && MODAL_OPTIONS),
                    })}
                  />
                </OverlayProvider>
              </BatchSelectionProvider>
            </PositionTrackerProvider>
          </DraftProvider>
        </TileCacheProvider>
      </NavigationThemeProvider>
    </GestureHandlerRootView>
  );
}
