import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme/createThemedStyles';

import { useLayerTransition } from './useLayerTransition';

interface ScrimProps {
  onPress: () => void;
}

/** Hidden from screen readers: every overlay has a labelled control that closes it. */
export function Scrim({ onPress }: ScrimProps): ReactNode {
  const styles = useStyles();
  const progress = useLayerTransition();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Pressable
      aria-hidden
      focusable={false}
      onPress={() => onPress()}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, animatedStyle]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
