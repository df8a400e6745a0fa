import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/core/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default feedback, a reduced opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

export function Touchable({ style, pressedStyle, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      accessibilityRole={pressableProps.role ? undefined : 'button'}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

/** Returns the `hitSlop` that extends a control of `visibleSize` dp to a full touch target. */
export function getHitSlop(visibleSize: number): number {
  return Math.max(0, (sizes.touchTarget - visibleSize) / 2);
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
