import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useHasElapsed } from '@/components/useHasElapsed';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores the second tap of a double tap whose first tap has mounted it. */
export function DelayedTouchView({ style, ...viewProps }: ViewProps): ReactNode {
  const acceptsTouches = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return <View {...viewProps} style={[style, !acceptsTouches && styles.inert]} />;
}

/** For actions that move another row's button to the tapped point: ignores a double tap's second tap. */
export function useTapThrottle(): (action: () => void) => void {
  const lastTapTimeRef = useRef(0);

  return (action) => {
    if (Date.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapTimeRef.current = Date.now();
    action();
  };
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
