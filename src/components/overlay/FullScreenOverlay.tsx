import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { useTheme } from '@/core/theme/ThemeProvider';
import { spacing } from '@/core/theme/tokens';

import { type OverlayProps, Portal } from './Portal';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useLayerTransition } from './useLayerTransition';

interface PanelProps {
  children: ReactNode;
}

export function FullScreenOverlay({
  visible,
  onClose,
  children,
}: OverlayProps & PanelProps): ReactNode {
  if (!visible) {
    return null;
  }

  return (
    <Portal onClose={onClose}>
      <Panel>{children}</Panel>
    </Portal>
  );
}

function Panel({ children }: PanelProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const isFocused = useIsScreenFocused();
  const progress = useLayerTransition();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [0.05, 1]),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [spacing.xxxl, 0]) }],
  }));

  return (
    <Animated.View role="dialog" style={[styles.panel, animatedStyle]}>
      {/* The covered screen may have set another style, such as light over a photo. */}
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, backgroundColor: colors.background },
}));
