import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/core/theme/createThemedStyles';
import { motion } from '@/core/theme/tokens';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 26;

interface SwitchIndicatorProps {
  isOn: boolean;
}

export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactNode {
  const styles = useStyles();
  const thumbOffset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: motion.shortMs }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    backgroundColor: colors.outlineVariant,
    borderRadius: TRACK_HEIGHT / 2,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.outline,
    borderRadius: THUMB_SIZE / 2,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
